import { useState } from "react";
import { Code, Download, FileText, type Icon, Image } from "react-feather";

import { Button, Dialog, DialogBody, DialogFooter, IconTile, Notice } from "@/components/ui";
import { useFileDownload } from "@/hooks/useFileDownload";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { describeError } from "@/lib/error-messages";

import { fetchServiceUserExport, fetchWorkerExport } from "./queries";

interface Person {
  id: string;
  full_name: string;
}

interface ArchiveItem {
  icon: Icon;
  title: string;
  description: string;
}

const JSON_ITEM: ArchiveItem = {
  icon: Code,
  title: "The same entries as JSON",
  description: "For moving to another system.",
};
const SERVICE_USER_ITEMS: ArchiveItem[] = [
  {
    icon: FileText,
    title: "A PDF to read",
    description: "Their details, visits, medicines, notes and audit trail.",
  },
  { icon: Image, title: "Pack photos", description: "Every photo taken of their medicines." },
  JSON_ITEM,
];
const WORKER_ITEMS: ArchiveItem[] = [
  {
    icon: FileText,
    title: "A PDF to read",
    description: "Their details, leave, sign-ins and work, without the people they visited.",
  },
  JSON_ITEM,
];

interface ExportDialogProps {
  person: Person;
  items: ArchiveItem[];
  warning: string;
  fetchExport: (personId: string, signal: AbortSignal) => Promise<Blob>;
  onClose: () => void;
}

function ExportDialog({ person, items, warning, fetchExport, onClose }: ExportDialogProps) {
  const { today } = useTimeFormat();
  const download = useFileDownload();
  const [abortController] = useState(() => new AbortController());

  function startDownload() {
    const fileName = `${person.full_name} ${today}.zip`;
    const fetchFile = () => fetchExport(person.id, abortController.signal);
    download.mutate({ fileName, fetchFile }, { onSuccess: onClose });
  }

  function cancelExport() {
    abortController.abort();
    onClose();
  }

  return (
    <Dialog
      title={`Export the record of ${person.full_name}`}
      description="One ZIP file. The audit trail will show that you exported it."
      onClose={cancelExport}
    >
      <DialogBody>
        <ul className="flex flex-col gap-3">
          {items.map((item) => (
            <li key={item.title} className="flex items-center gap-3">
              <IconTile icon={item.icon} />
              <div>
                <p className="font-semibold">{item.title}</p>
                <p className="text-label text-muted">{item.description}</p>
              </div>
            </li>
          ))}
        </ul>
        <Notice tone="warning" title="Read it before you send it">
          {warning} The file has no password, so send it securely.
        </Notice>
      </DialogBody>
      <DialogFooter>
        <div className="w-full empty:hidden">
          {download.isPending && (
            <Notice role="status" tone="primary">
              Preparing the file. Years of records can take a few minutes.
            </Notice>
          )}
          {download.error && (
            <Notice role="alert" tone="danger" title="The file didn't download">
              {describeError(download.error)}
            </Notice>
          )}
        </div>
        <Button variant="outline" onClick={cancelExport}>
          Cancel
        </Button>
        <Button icon={Download} isLoading={download.isPending} onClick={startDownload}>
          Download
        </Button>
      </DialogFooter>
    </Dialog>
  );
}

export function ExportServiceUserDialog(props: { serviceUser: Person; onClose: () => void }) {
  return (
    <ExportDialog
      person={props.serviceUser}
      items={SERVICE_USER_ITEMS}
      warning="Notes can mention other people, and access notes can hold a key safe code."
      fetchExport={fetchServiceUserExport}
      onClose={props.onClose}
    />
  );
}

export function ExportWorkerDialog(props: { worker: Person; onClose: () => void }) {
  return (
    <ExportDialog
      person={props.worker}
      items={WORKER_ITEMS}
      warning="Alerts from the office and check-in reasons can mention other people."
      fetchExport={fetchWorkerExport}
      onClose={props.onClose}
    />
  );
}
