import type { ReactNode } from "react";

export function TabHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <div className="flex min-h-touch flex-wrap items-center gap-3">
      <h2 aria-live="polite" className="flex-1 text-heading font-bold">
        {title}
      </h2>
      {children}
    </div>
  );
}
