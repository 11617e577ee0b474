import { useTranslation } from "react-i18next";

import { Card, IconTile, Text, useAnnouncement, type IconName, type Tone } from "@/components/ui";

interface DistanceCardProps {
  icon: IconName;
  tone: Tone;
  distanceM: number;
  title: string;
  message: string;
}

export function DistanceCard({ icon, tone, distanceM, title, message }: DistanceCardProps) {
  const { t } = useTranslation();
  const distance = t("attendance.distance", { distance: distanceM.toLocaleString("en-GB") });
  useAnnouncement(`${title}, ${distance}`);
  return (
    <Card variant="hero" className="items-center gap-2">
      <IconTile icon={icon} tone={tone} size="large" />
      <Text role="heading" variant="display" className="pt-3">
        {distance}
      </Text>
      <Text variant="caption" color="muted" className="-mt-2 pb-1">
        {t("attendance.distanceCaption")}
      </Text>
      <Text variant="subheading" className="text-center">
        {title}
      </Text>
      <Text variant="detail" color="muted" className="text-center">
        {message}
      </Text>
    </Card>
  );
}
