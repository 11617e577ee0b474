import { clsx } from "clsx";
import { DropdownMenu } from "radix-ui";
import { useRef } from "react";
import { type Icon, MoreVertical } from "react-feather";

import { IconButton } from "./Button";

export interface MenuItem {
  label: string;
  icon: Icon;
  onSelect: () => void;
  isDestructive?: boolean;
}

export function Menu({ label, items }: { label: string; items: MenuItem[] }) {
  const triggerRef = useRef<HTMLButtonElement>(null);

  function selectItem(item: MenuItem) {
    // A dialog that the item opens returns focus to the element that was active before it.
    triggerRef.current?.focus();
    item.onSelect();
  }

  return (
    // A modal menu injects a <style> element, which the Content-Security-Policy refuses.
    <DropdownMenu.Root modal={false}>
      <DropdownMenu.Trigger asChild>
        <IconButton ref={triggerRef} icon={MoreVertical} label={label} isPlain />
      </DropdownMenu.Trigger>
      <DropdownMenu.Portal>
        <DropdownMenu.Content
          align="end"
          sideOffset={4}
          collisionPadding={12}
          className="z-50 min-w-56 rounded-card border border-border bg-surface p-1.5 shadow-overlay"
        >
          {items.map((item) => (
            <DropdownMenu.Item
              key={item.label}
              onSelect={() => selectItem(item)}
              className={clsx(
                "flex min-h-10 cursor-pointer select-none items-center gap-3 rounded-control px-3 text-label font-semibold focus-visible:outline-offset-0 data-[highlighted]:bg-muted-tint coarse:min-h-touch",
                item.isDestructive && "text-danger",
              )}
            >
              <item.icon aria-hidden size={18} />
              {item.label}
            </DropdownMenu.Item>
          ))}
        </DropdownMenu.Content>
      </DropdownMenu.Portal>
    </DropdownMenu.Root>
  );
}
