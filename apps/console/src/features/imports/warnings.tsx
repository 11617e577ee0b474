import type { Schemas } from "@homeround/api-client";

import { Button, Dialog, DialogBody, DialogFooter, Notice } from "@/components/ui";
import { groupBy } from "@/lib/group-by";
import { formatCount } from "@/lib/text";

import type { ImportReport } from "./queries";

function describeLocation({ row, column }: Schemas["ImportProblem"]): string[] {
  const location = [row && `Row ${row}`, column && `“${column}”`].filter(Boolean).join(" ");
  return location ? [location] : [];
}

export function WarningNotice({ report }: { report: ImportReport }) {
  const unlistedCount = report.warning_count - report.warnings.length;
  return (
    <Notice tone="warning" title="Some of this file won't be imported">
      <ul className="mt-1 space-y-1">
        {[...groupBy(report.warnings, (warning) => warning.message)].map(([message, warnings]) => {
          const locations = warnings.flatMap(describeLocation).join(", ");
          return (
            <li key={message}>
              {locations && <span className="font-semibold">{locations}: </span>}
              {message}
            </li>
          );
        })}
        {unlistedCount > 0 && <li>And {formatCount(unlistedCount, "more row")}.</li>}
      </ul>
    </Notice>
  );
}

interface WarningDialogProps {
  report: ImportReport;
  onConfirm: () => void;
  onClose: () => void;
}

export function WarningDialog({ report, onConfirm, onClose }: WarningDialogProps) {
  return (
    <Dialog
      title="Import without these?"
      description="If workers need any of it, correct your spreadsheet first."
      onClose={onClose}
    >
      <DialogBody>
        <WarningNotice report={report} />
      </DialogBody>
      <DialogFooter>
        <Button variant="outline" onClick={onClose}>
          Go back
        </Button>
        <Button onClick={onConfirm}>Import the rest</Button>
      </DialogFooter>
    </Dialog>
  );
}
