import { type ReactNode, useEffect, useId, useRef } from "react";
import type { Icon } from "react-feather";

import { Card, IconTile, type Tone } from "@/components/ui";

interface StatusCardProps {
  icon: Icon;
  tone: Tone;
  fileName?: string;
  title: string;
  message: string;
  /** The actions. */
  children?: ReactNode;
}

/** The outcome of one step. It takes the focus, since the control that led to it has unmounted. */
export function StatusCard({ icon, tone, fileName, title, message, children }: StatusCardProps) {
  const headingRef = useRef<HTMLHeadingElement>(null);
  const messageId = useId();
  useEffect(() => headingRef.current?.focus(), [title]);
  return (
    <Card className="flex flex-wrap items-center gap-4 p-5">
      <div className="flex min-w-0 flex-1 basis-96 items-center gap-4">
        <IconTile icon={icon} tone={tone} />
        <div className="min-w-0">
          {fileName && <p className="truncate text-caption text-muted">{fileName}</p>}
          <h2
            ref={headingRef}
            tabIndex={-1}
            aria-describedby={messageId}
            className="text-heading font-bold"
          >
            {title}
          </h2>
          <p id={messageId} className="mt-0.5 text-muted">
            {message}
          </p>
        </div>
      </div>
      {children && <div className="ml-auto flex flex-wrap justify-end gap-3">{children}</div>}
    </Card>
  );
}
