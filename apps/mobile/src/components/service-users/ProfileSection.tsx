import { Children, type ReactNode } from "react";

import { ListCard, Section, Text } from "@/components/ui";

interface ProfileSectionProps {
  title: string;
  /** Shown when there are no rows. */
  emptyMessage?: string;
  children: ReactNode;
}

export function ProfileSection({ title, emptyMessage, children }: ProfileSectionProps) {
  const hasRows = Children.toArray(children).length > 0;
  return (
    <Section title={title}>
      <ListCard>
        {hasRows ? (
          children
        ) : (
          <Text variant="detail" color="muted" className="py-3">
            {emptyMessage}
          </Text>
        )}
      </ListCard>
    </Section>
  );
}
