import { hasErrorCode, NetworkError } from "@homeround/api-client";
import { useState } from "react";
import { AlertCircle, Check, CheckCircle, RefreshCw } from "react-feather";

import { Button, Notice } from "@/components/ui";
import { useSaveMutation } from "@/hooks/useSaveMutation";
import { describeError } from "@/lib/error-messages";
import { formatCount } from "@/lib/text";

import { ColumnGuide } from "./ColumnGuide";
import { formatEntityCount, type ImportEntity } from "./entity-types";
import { FileButton } from "./file-inputs";
import { type ImportReport, uploadSpreadsheet } from "./queries";
import { ErrorTable, PreviewTable } from "./report-tables";
import { StatusCard } from "./StatusCard";
import { WarningDialog, WarningNotice } from "./warnings";

interface ImportReviewProps {
  entity: ImportEntity;
  file: File;
  report: ImportReport;
  onSelectFile: (file: File) => void;
  onCancel: () => void;
  onImported: (report: ImportReport) => void;
}

function describeUnchangedRows({ unchanged_count }: ImportReport): string {
  return `${formatCount(unchanged_count, "row is", "rows are")} already in Homeround.`;
}

function describeImportError(error: Error): string {
  if (hasErrorCode(error, "invalid_spreadsheet"))
    return "Your records have changed since this file was checked, so nothing was imported.";
  if (error instanceof NetworkError)
    return "We lost the connection, so we can't tell if the import finished. It is safe to try again: nothing is added twice.";
  return `Nothing was imported. ${describeError(error)}`;
}

function ReadyStatus({ entity, file, report, ...handlers }: ImportReviewProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const upload = useSaveMutation({
    save: (options: { acceptOmissions: boolean }) =>
      uploadSpreadsheet(entity.type, file, { isDryRun: false, ...options }),
    successMessage: "Import finished",
    onSaved: handlers.onImported,
  });
  const entityCount = formatEntityCount(entity, report.created_count);
  const sentences = upload.isPending
    ? ["Importing. A large file can take a minute."]
    : [
        "Check that they have been read correctly below.",
        report.unchanged_count > 0 && describeUnchangedRows(report),
      ];

  function startImport() {
    if (report.warning_count > 0) setIsConfirming(true);
    else upload.mutate({ acceptOmissions: false });
  }

  function confirmImport() {
    setIsConfirming(false);
    upload.mutate({ acceptOmissions: true });
  }

  return (
    <>
      <StatusCard
        icon={CheckCircle}
        tone="primary"
        fileName={file.name}
        title={`${entityCount} ready to import`}
        message={sentences.filter(Boolean).join(" ")}
      >
        <Button variant="ghost" disabled={upload.isPending} onClick={handlers.onCancel}>
          Cancel
        </Button>
        {hasErrorCode(upload.error, "invalid_spreadsheet") ? (
          <Button icon={RefreshCw} onClick={() => handlers.onSelectFile(file)}>
            Check again
          </Button>
        ) : (
          <Button isLoading={upload.isPending} onClick={startImport}>
            Import {entityCount}
          </Button>
        )}
      </StatusCard>
      {upload.error && (
        <Notice role="alert" tone="danger">
          {describeImportError(upload.error)}
        </Notice>
      )}
      {isConfirming && (
        <WarningDialog
          report={report}
          onConfirm={confirmImport}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function BlockedStatus({ file, report, onSelectFile, onCancel }: ImportReviewProps) {
  const status =
    report.error_count > 0
      ? ({
          icon: AlertCircle,
          tone: "danger",
          title: `${formatCount(report.error_count, "problem")} to fix`,
          message: "Nothing has been imported. Correct your spreadsheet, then choose it again.",
        } as const)
      : ({
          icon: Check,
          tone: "success",
          title: "Nothing new to import",
          message: describeUnchangedRows(report),
        } as const);
  return (
    <StatusCard fileName={file.name} {...status}>
      <Button variant="ghost" onClick={onCancel}>
        Cancel
      </Button>
      <FileButton onSelectFile={onSelectFile}>
        {report.error_count > 0 ? "Choose the corrected file" : "Choose another file"}
      </FileButton>
    </StatusCard>
  );
}

/** The result of a dry run. */
export function ImportReview(props: ImportReviewProps) {
  const { entity, report } = props;
  const isReady = report.error_count === 0 && report.created_count > 0;
  return (
    <div className="flex flex-col gap-4">
      {isReady ? <ReadyStatus {...props} /> : <BlockedStatus {...props} />}
      {report.warning_count > 0 && <WarningNotice report={report} />}
      {isReady && <PreviewTable report={report} />}
      {report.error_count > 0 && (
        <>
          <ErrorTable report={report} />
          <ColumnGuide entity={entity} />
        </>
      )}
    </div>
  );
}
