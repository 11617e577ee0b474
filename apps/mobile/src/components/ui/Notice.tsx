import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TINT_CLASSES, type Tone } from "./theme";
import { useAnnouncement } from "./useAnnouncement";

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: "info",
  success: "check-circle",
  warning: "alert-circle",
  danger: "alert-triangle",
  muted: "info",
};

interface NoticeProps {
  tone: Tone;
  /** Emphasised text on the same line as `message`. */
  title?: string;
  message?: string;
  icon?: IconName;
  /** Announces the notice when it appears; for the result of an action, such as a failed save. */
  isAlert?: boolean;
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  isAlert = false,
  children,
}: NoticeProps) {
  useAnnouncement(isAlert ? [title, message].join(" ").trim() : undefined);
  return (
    <View
      className={clsx(
        "flex-row gap-2 rounded-control px-3.5 py-2.5",
        tone === "muted" ? "border border-border bg-surface" : TINT_CLASSES[tone],
      )}
    >
      <View className="pt-px">
        <Icon name={icon} size={18} color={tone} />
      </View>
      <View className="flex-1 items-start">
        <Text
          role={isAlert ? "alert" : undefined}
          variant="detail"
          color={tone}
          className="max-w-full"
        >
          {!!title && (
            <Text variant="detail" weight="bold" color={tone}>
              {title}
            </Text>
          )}
          {!!title && !!message && " "}
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}
