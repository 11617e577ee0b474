import { useQuery } from "@tanstack/react-query";

import { QueryContent } from "@/components/page";
import { DownloadButton } from "@/components/page/DownloadButton";
import { Section } from "@/components/ui";

import type { ImportEntity } from "./entity-types";
import { createColumnsQuery, fetchTemplate } from "./queries";

const TEMPLATES = [
  { fileFormat: "xlsx", label: "Excel template" },
  { fileFormat: "csv", label: "CSV template" },
] as const;

export function ColumnGuide({ entity }: { entity: ImportEntity }) {
  const query = useQuery(createColumnsQuery(entity.type));
  const downloadButtons = TEMPLATES.map(({ fileFormat, label }) => (
    <DownloadButton
      key={fileFormat}
      variant="secondary"
      size="small"
      fileName={`${entity.label} template.${fileFormat}`}
      fetchFile={() => fetchTemplate(entity.type, fileFormat)}
    >
      {label}
    </DownloadButton>
  ));

  return (
    <QueryContent query={query}>
      {(columns) => (
        <Section
          title="Columns"
          description="Use these headings in any order, or start from a template."
          actions={downloadButtons}
        >
          <dl className="grid gap-x-8 sm:grid-cols-2 xl:grid-cols-3">
            {columns.map((column) => (
              <div key={column.heading} className="border-t border-border py-3">
                <dt className="font-semibold">
                  {column.heading}{" "}
                  {column.is_required && (
                    <span className="ml-1 rounded-full bg-primary-tint px-2 py-0.5 text-micro text-primary">
                      Required
                    </span>
                  )}
                </dt>
                <dd className="mt-0.5 text-label text-muted">{column.hint}</dd>
              </div>
            ))}
          </dl>
        </Section>
      )}
    </QueryContent>
  );
}
