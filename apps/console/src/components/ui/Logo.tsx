import logoUrl from "@homeround/theme/assets/logo.svg";
import { clsx } from "clsx";

export function Logo({ nameClassName }: { nameClassName?: string }) {
  return (
    <span className="flex shrink-0 items-center gap-3">
      <img src={logoUrl} alt="" className="size-10" />
      <span className={clsx("text-heading font-bold tracking-tight text-primary", nameClassName)}>
        Homeround
      </span>
    </span>
  );
}
