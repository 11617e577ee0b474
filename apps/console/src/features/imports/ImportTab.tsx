import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { AlertCircle, ArrowRight, Check, FileText, RefreshCw, WifiOff } from "react-feather";

import { ListSkeleton } from "@/components/page";
import { Button, ButtonLink } from "@/components/ui";
import { describeError } from "@/lib/error-messages";

import { ColumnGuide } from "./ColumnGuide";
import { formatEntityCount, type ImportEntity } from "./entity-types";
import { checkFile } from "./file-check";
import { FileButton, FileDropZone } from "./file-inputs";
import { ImportReview } from "./ImportReview";
import type { ImportReport } from "./queries";
import { StatusCard } from "./StatusCard";

interface ImportTabProps {
  entity: ImportEntity;
  nextEntity: ImportEntity | undefined;
}

export function ImportTab({ entity, nextEntity }: ImportTabProps) {
  const [importedReport, setImportedReport] = useState<ImportReport | null>(null);
  const check = useMutation({
    mutationFn: (file: File) => checkFile(entity, file),
    onMutate: () => setImportedReport(null),
  });

  if (check.isPending) {
    return (
      <div className="flex flex-col gap-4">
        <StatusCard
          icon={FileText}
          tone="primary"
          fileName={check.variables.name}
          title="Checking every row…"
          message="Nothing is saved yet."
        />
        <ListSkeleton />
      </div>
    );
  }

  if (check.isSuccess && "report" in check.data) {
    return (
      <ImportReview
        entity={entity}
        {...check.data}
        onSelectFile={check.mutate}
        onCancel={check.reset}
        onImported={(report) => {
          setImportedReport(report);
          check.reset();
        }}
      />
    );
  }

  return (
    <div className="flex flex-col gap-4">
      {importedReport && (
        <StatusCard
          icon={Check}
          tone="success"
          title={
            importedReport.created_count > 0
              ? `${formatEntityCount(entity, importedReport.created_count)} imported`
              : "Already imported"
          }
          message={entity.successMessage}
        >
          <ButtonLink variant="secondary" to={entity.successLink.to}>
            {entity.successLink.label}
          </ButtonLink>
          {nextEntity && (
            <ButtonLink icon={ArrowRight} to={`?tab=${nextEntity.type}`}>
              Next: {nextEntity.label.toLowerCase()}
            </ButtonLink>
          )}
        </StatusCard>
      )}
      {check.isSuccess && "rejectionMessage" in check.data && (
        <StatusCard
          icon={AlertCircle}
          tone="danger"
          fileName={check.variables.name}
          title="We can't use this file"
          message={check.data.rejectionMessage}
        >
          <FileButton onSelectFile={check.mutate}>Choose another file</FileButton>
        </StatusCard>
      )}
      {check.isError && (
        <StatusCard
          icon={WifiOff}
          tone="danger"
          fileName={check.variables.name}
          title="The file wasn't checked"
          message={describeError(check.error)}
        >
          <Button variant="ghost" onClick={check.reset}>
            Cancel
          </Button>
          <Button icon={RefreshCw} onClick={() => check.mutate(check.variables)}>
            Try again
          </Button>
        </StatusCard>
      )}
      {check.isIdle && <FileDropZone guidance={entity.guidance} onSelectFile={check.mutate} />}
      <ColumnGuide entity={entity} />
    </div>
  );
}
