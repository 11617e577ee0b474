import { clsx } from "clsx";
import { type ComponentProps, type DragEvent, useRef, useState } from "react";
import { Upload, UploadCloud } from "react-feather";

import { Button, IconTile } from "@/components/ui";

interface FileSelectionProps {
  onSelectFile: (file: File) => void;
}

export function FileButton({
  onSelectFile,
  ...buttonProps
}: FileSelectionProps & ComponentProps<typeof Button>) {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button icon={Upload} onClick={() => inputRef.current?.click()} {...buttonProps} />
      <input
        ref={inputRef}
        type="file"
        hidden
        aria-label="Spreadsheet"
        accept=".csv,.tsv,.txt,.xls,.xlsx"
        onChange={({ target }) => {
          const file = target.files?.[0];
          // Otherwise choosing the same file again raises no event.
          target.value = "";
          if (file) onSelectFile(file);
        }}
      />
    </>
  );
}

export function FileDropZone({
  guidance,
  onSelectFile,
}: FileSelectionProps & { guidance: string }) {
  const [isDragOver, setIsDragOver] = useState(false);

  function handleDragOver(event: DragEvent) {
    event.preventDefault();
    setIsDragOver(true);
  }

  function handleDrop(event: DragEvent) {
    event.preventDefault();
    setIsDragOver(false);
    const file = event.dataTransfer.files[0];
    if (file) onSelectFile(file);
  }

  return (
    <div
      onDragOver={handleDragOver}
      onDragLeave={() => setIsDragOver(false)}
      onDrop={handleDrop}
      className={clsx(
        "flex flex-col items-center rounded-card border-2 border-dashed px-6 py-9 text-center transition",
        isDragOver ? "border-primary bg-primary-tint" : "border-primary/35 bg-surface",
      )}
    >
      <IconTile icon={UploadCloud} />
      <h2 className="mt-3 text-heading font-bold">Drop your spreadsheet here</h2>
      <p className="mb-5 mt-1 max-w-lg text-balance text-muted">
        {guidance} You'll see what will be added before anything is saved.
      </p>
      <FileButton onSelectFile={onSelectFile}>Choose a file</FileButton>
      <p className="mt-3 text-caption text-muted">Excel or CSV, up to 10 MB and 20,000 rows</p>
    </div>
  );
}
