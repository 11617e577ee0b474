import { clsx } from "clsx";
import { Dialog as RadixDialog } from "radix-ui";
import { type ReactNode, useRef, useState } from "react";
import { X } from "react-feather";

import { IconButton } from "./Button";

const CENTERED_CLASSES =
  "inset-0 m-auto h-fit max-h-[calc(100dvh-2rem)] w-[calc(100%-2rem)] rounded-sheet motion-safe:animate-slide-up";

const VARIANT_CLASSES = {
  narrow: clsx(CENTERED_CLASSES, "max-w-lg"),
  wide: clsx(CENTERED_CLASSES, "max-w-3xl"),
  drawer: "inset-y-0 right-0 w-full max-w-2xl md:rounded-l-sheet motion-safe:animate-slide-left",
};

export interface DialogProps {
  title: string;
  description?: ReactNode;
  variant?: keyof typeof VARIANT_CLASSES;
  onClose: () => void;
  children?: ReactNode;
}

/** A modal that is open while it is mounted. Its children are a DialogBody and a DialogFooter. */
export function Dialog({ title, description, variant = "narrow", onClose, children }: DialogProps) {
  const contentRef = useRef<HTMLDivElement>(null);
  const [previousActiveElement] = useState(() => document.activeElement);

  function focusFirstField(event: Event) {
    event.preventDefault();
    const content = contentRef.current;
    (content?.querySelector<HTMLElement>("input, select, textarea") ?? content)?.focus();
  }

  function keepOpenForCombobox(event: KeyboardEvent) {
    // Escape closes an open list of suggestions first.
    if (contentRef.current?.querySelector("[role=combobox][aria-expanded=true]"))
      event.preventDefault();
  }

  function restoreFocus() {
    if (previousActiveElement instanceof HTMLElement) previousActiveElement.focus();
  }

  return (
    <RadixDialog.Root open onOpenChange={onClose}>
      <RadixDialog.Portal>
        {/* Radix's Overlay injects a <style> element, which the Content-Security-Policy refuses. */}
        <div className="pointer-events-auto fixed inset-0 z-40 bg-black/45 motion-safe:animate-fade-in" />
        <RadixDialog.Content
          ref={contentRef}
          onOpenAutoFocus={focusFirstField}
          onCloseAutoFocus={restoreFocus}
          onEscapeKeyDown={keepOpenForCombobox}
          {...(!description && { "aria-describedby": undefined })}
          className={clsx(
            "fixed z-40 flex flex-col overflow-hidden border border-border bg-surface shadow-overlay",
            VARIANT_CLASSES[variant],
          )}
        >
          <div className="flex items-start gap-3 px-6 pb-4 pt-5">
            <div className="min-w-0 flex-1 pt-1">
              <RadixDialog.Title className="text-heading font-bold">{title}</RadixDialog.Title>
              {description && (
                <RadixDialog.Description className="mt-1 text-muted">
                  {description}
                </RadixDialog.Description>
              )}
            </div>
            <IconButton icon={X} label="Close" isPlain className="-mr-2" onClick={onClose} />
          </div>
          {children}
        </RadixDialog.Content>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}

export function DialogBody({ className, children }: { className?: string; children: ReactNode }) {
  return (
    // Focusable, so that content without controls can be scrolled by keyboard.
    <div
      tabIndex={0}
      className={clsx(
        "relative min-h-0 grow scroll-py-10 overflow-y-auto focus-visible:-outline-offset-2",
        className,
      )}
    >
      <div className="flex flex-col gap-4 px-6 pb-6 pt-1 empty:p-1">{children}</div>
    </div>
  );
}

export function DialogFooter({ children }: { children: ReactNode }) {
  return (
    <div className="flex flex-wrap justify-end gap-3 border-t border-border px-6 py-4 empty:hidden">
      {children}
    </div>
  );
}
