import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, type ButtonProps } from "./Button";
import { Card } from "./Card";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import type { Tone } from "./theme";
import { useAnnouncement } from "./useAnnouncement";

interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Says what happened and what to do next. */
  message: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** A card that takes the place of a screen's content. */
export function StateMessage({ icon, tone, title, message, action, children }: StateMessageProps) {
  useAnnouncement(title);
  return (
    <Card variant="hero" className="gap-5">
      <View className="items-center">
        <IconTile icon={icon} tone={tone} size="large" />
      </View>
      <View className="gap-2">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text variant="detail" color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
      {children}
    </Card>
  );
}

export function EmptyState(props: Omit<StateMessageProps, "tone">) {
  return <StateMessage tone="primary" {...props} />;
}

type StateTextProps = Partial<Pick<StateMessageProps, "title" | "message">>;

interface RetryStateProps extends StateTextProps {
  onRetry: () => unknown;
}

export function ErrorState({ title, message, onRetry }: RetryStateProps) {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="alert-circle"
      tone="danger"
      title={title ?? t("ui.error.title")}
      message={message ?? t("ui.error.message")}
      action={{ label: t("ui.retry"), icon: "refresh-cw", onPress: onRetry }}
    />
  );
}

/** The device is offline and the cache holds nothing for this screen. */
export function OfflineState({ title, message, onRetry }: RetryStateProps) {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="wifi-off"
      tone="warning"
      title={title ?? t("ui.offline.title")}
      message={message ?? t("ui.offline.message")}
      action={{ label: t("ui.retry"), icon: "refresh-cw", onPress: onRetry }}
    />
  );
}

export function AccessDeniedState({ title, message }: StateTextProps) {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="lock"
      tone="muted"
      title={title ?? t("ui.denied.title")}
      message={message ?? t("ui.denied.message")}
    />
  );
}

interface PermissionStateProps extends Omit<StateMessageProps, "tone" | "action"> {
  onOpenSettings: () => unknown;
}

export function PermissionState({ onOpenSettings, ...messageProps }: PermissionStateProps) {
  const { t } = useTranslation();
  return (
    <StateMessage
      {...messageProps}
      tone="warning"
      action={{ label: t("ui.openSettings"), icon: "settings", onPress: onOpenSettings }}
    />
  );
}
