import { View } from "react-native";

const FILL_CLASSES = { success: "bg-success", primary: "bg-primary", warning: "bg-warning" };

interface ProgressBarProps {
  accessibilityLabel: string;
  total: number;
  /** Drawn end to end; at most one segment per tone. */
  segments: readonly { value: number; tone: keyof typeof FILL_CLASSES }[];
}

export function ProgressBar({ accessibilityLabel, total, segments }: ProgressBarProps) {
  const getPercentage = (value: number) => (total > 0 ? Math.min(100, (value / total) * 100) : 0);
  const filledValue = segments.reduce((sum, segment) => sum + segment.value, 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(getPercentage(filledValue))}
      className="h-2 flex-row overflow-hidden rounded-full bg-control/25"
    >
      {segments.map(({ value, tone }) => (
        <View
          key={tone}
          className={FILL_CLASSES[tone]}
          style={{ width: `${getPercentage(value)}%` }}
        />
      ))}
    </View>
  );
}
