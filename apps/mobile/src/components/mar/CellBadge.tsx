import { clsx } from "clsx";
import { View } from "react-native";

import { Icon, Text, type IconName, type Tone } from "@/components/ui";
import type { CellKind, CellMark } from "@/lib/mar-cells";

const KINDS: Record<CellKind, { boxClass: string; code?: string; icon?: IconName; color?: Tone }> =
  {
    given: { boxClass: "bg-success-tint", code: "G", color: "success" },
    refused: { boxClass: "bg-warning-tint", code: "R", color: "warning" },
    missed: { boxClass: "bg-danger-tint", code: "M", color: "danger" },
    not_required: { boxClass: "bg-muted-tint", code: "N/R", color: "muted" },
    no_record: { boxClass: "border border-dashed border-danger", code: "M", color: "danger" },
    due: { boxClass: "border border-control" },
    no_visit: { boxClass: "border border-dashed border-control bg-muted-tint" },
    absent: { boxClass: "bg-muted-tint", icon: "briefcase", color: "muted" },
    reported_given: {
      boxClass: "border border-dashed border-warning",
      icon: "help-circle",
      color: "warning",
    },
  };

const MARKS: Record<CellMark, { fillClass: string; icon: IconName }> = {
  conflict: { fillClass: "bg-danger", icon: "alert-triangle" },
  queued: { fillClass: "bg-primary", icon: "arrow-up" },
  flagged: { fillClass: "bg-warning", icon: "flag" },
};

const SIZES = {
  regular: { sizeClass: "h-10 w-10 rounded-[10px]", textVariant: "label", maxScale: 1.3 },
  small: { sizeClass: "h-7 w-7 rounded-lg", textVariant: "micro", maxScale: 1 },
} as const;

export function MarkBadge({ mark }: { mark: CellMark }) {
  const { fillClass, icon } = MARKS[mark];
  return (
    <View className={clsx("h-[18px] w-[18px] items-center justify-center rounded-full", fillClass)}>
      <Icon name={icon} size={11} color="on-primary" />
    </View>
  );
}

interface CellBadgeProps {
  kind: CellKind;
  mark?: CellMark;
  size?: keyof typeof SIZES;
}

export function CellBadge({ kind, mark, size = "regular" }: CellBadgeProps) {
  const { boxClass, code, icon, color } = KINDS[kind];
  const { sizeClass, textVariant, maxScale } = SIZES[size];
  return (
    <View className={clsx("items-center justify-center", sizeClass, boxClass)}>
      {code && (
        <Text variant={textVariant} weight="bold" color={color} maxFontSizeMultiplier={maxScale}>
          {code}
        </Text>
      )}
      {icon && <Icon name={icon} size={16} color={color} />}
      {mark && (
        <View className="absolute -right-1 -top-1.5">
          <MarkBadge mark={mark} />
        </View>
      )}
    </View>
  );
}
