import { useState } from "react";
import { Crosshair, MapPin } from "react-feather";

import { Button, IconTile, Notice, Section } from "@/components/ui";

import { AdoptPositionDialog } from "./AdoptPositionDialog";
import { formatCoordinates } from "./coordinates";
import type { ServiceUserProps } from "./queries";

const MAP_SEARCH_URL = "https://www.google.com/maps/search/?api=1&query=";

export function LocationSection({ serviceUser }: ServiceUserProps) {
  const [isAdopting, setIsAdopting] = useState(false);
  const coordinates = formatCoordinates(serviceUser);
  return (
    <Section
      title="Address"
      actions={
        <Button
          variant="secondary"
          size="small"
          icon={Crosshair}
          onClick={() => setIsAdopting(true)}
        >
          Use a check-in position
        </Button>
      }
    >
      <div className="flex gap-3">
        <IconTile icon={MapPin} />
        <div className="min-w-0 self-center">
          <p className="whitespace-pre-line font-semibold">{serviceUser.address}</p>
          {coordinates && (
            <p className="text-label text-muted">
              {coordinates} ·{" "}
              <a
                href={MAP_SEARCH_URL + encodeURIComponent(coordinates)}
                target="_blank"
                rel="noreferrer"
                className="text-link"
              >
                Check on a map
              </a>
            </p>
          )}
        </div>
      </div>
      {!coordinates && (
        <Notice tone="warning" title="No coordinates, so workers can't check in by GPS">
          Paste them in Edit details, or use the position of a check-in.
        </Notice>
      )}
      {isAdopting && (
        <AdoptPositionDialog serviceUser={serviceUser} onClose={() => setIsAdopting(false)} />
      )}
    </Section>
  );
}
