import type { ComponentProps } from "react";
import { Download } from "react-feather";

import { Button, Dialog, DialogFooter } from "@/components/ui";
import { type FileDownload, useFileDownload } from "@/hooks/useFileDownload";
import { describeError } from "@/lib/error-messages";

type DownloadButtonProps = FileDownload & ComponentProps<typeof Button>;

export function DownloadButton({ fileName, fetchFile, ...buttonProps }: DownloadButtonProps) {
  const download = useFileDownload();
  const startDownload = () => download.mutate({ fileName, fetchFile });
  return (
    <>
      <Button
        icon={Download}
        isLoading={download.isPending}
        onClick={startDownload}
        {...buttonProps}
      />
      {download.error && (
        <Dialog
          title="The file didn't download"
          description={describeError(download.error)}
          onClose={download.reset}
        >
          <DialogFooter>
            <Button onClick={startDownload}>Try again</Button>
          </DialogFooter>
        </Dialog>
      )}
    </>
  );
}
