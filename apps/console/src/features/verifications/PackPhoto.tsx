import type { Schemas } from "@homeround/api-client";
import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";

import { Button } from "@/components/ui";

import { createPhotoQuery, type PhotoKind } from "./queries";

const CAPTIONS: Record<PhotoKind, string> = { before: "Before", after: "After" };

function PocketRing({ box }: { box: Schemas["PocketBox"] }) {
  return (
    <span
      role="img"
      aria-label="Emptied pocket"
      className="absolute box-content -translate-x-1/2 -translate-y-1/2 rounded-full border-[3px] border-primary p-1 ring-1 ring-on-primary"
      style={{
        left: `${box.center_x * 100}%`,
        top: `${box.center_y * 100}%`,
        width: `${box.width * 100}%`,
        height: `${box.height * 100}%`,
      }}
    />
  );
}

function BlobImage({ blob, description }: { blob: Blob; description: string }) {
  const attachBlob = useCallback(
    (image: HTMLImageElement) => {
      const url = URL.createObjectURL(blob);
      image.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [blob],
  );
  return <img ref={attachBlob} alt={description} className="w-full" />;
}

interface PackPhotoProps {
  verificationId: string;
  kind: PhotoKind;
  emptiedPockets: Schemas["EmptiedPocket"][];
}

export function PackPhoto({ verificationId, kind, emptiedPockets }: PackPhotoProps) {
  const { data: blob, isError, refetch } = useQuery(createPhotoQuery(verificationId, kind));
  return (
    <figure>
      {blob ? (
        <div className="relative overflow-hidden rounded-control">
          <BlobImage blob={blob} description={`The pack ${kind} the dose`} />
          {emptiedPockets.map((pocket, index) => (
            <PocketRing key={index} box={pocket[kind]} />
          ))}
        </div>
      ) : (
        <div
          aria-busy={!isError}
          className="flex aspect-[3/4] flex-col items-center justify-center gap-2 rounded-control bg-muted-tint p-3 text-center text-caption text-muted"
        >
          {isError ? "The photo did not load." : "Loading the photo…"}
          {isError && (
            <Button variant="outline" size="small" onClick={() => void refetch()}>
              Try again
            </Button>
          )}
        </div>
      )}
      <figcaption className="mt-1 text-caption text-muted">{CAPTIONS[kind]}</figcaption>
    </figure>
  );
}
