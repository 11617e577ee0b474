import { clsx } from "clsx";
import { type ComponentProps, type ReactNode, useId } from "react";

export const CARD_CLASSES = "rounded-card border border-border bg-surface shadow-card";

export function Card({ className, ...props }: ComponentProps<"div">) {
  return <div className={clsx(CARD_CLASSES, className)} {...props} />;
}

interface SectionProps {
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** A padded card with a heading, exposed as a named region. */
export function Section({ title, description, actions, children }: SectionProps) {
  const titleId = useId();
  return (
    <section
      aria-labelledby={titleId}
      className={clsx(CARD_CLASSES, "flex min-w-0 flex-col gap-4 p-5")}
    >
      <div className="flex flex-wrap items-center justify-between gap-3">
        <div className="min-w-0">
          <h2 id={titleId} className="text-body font-semibold">
            {title}
          </h2>
          {description && <p className="mt-0.5 text-label text-muted">{description}</p>}
        </div>
        {actions && <div className="flex flex-wrap items-center gap-2">{actions}</div>}
      </div>
      {children}
    </section>
  );
}
