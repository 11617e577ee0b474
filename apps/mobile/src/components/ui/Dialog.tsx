import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button, type ButtonProps } from "./Button";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Overlay } from "./Overlay";
import { Text } from "./Text";
import type { Tone } from "./theme";
import { useAnnouncement } from "./useAnnouncement";

interface DialogProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  children?: ReactNode;
  /** Stacked from top to bottom. */
  actions: readonly ButtonProps[];
  /** Handles Android's back button and VoiceOver's escape. Without it, only an action closes the dialog. */
  onDismiss?: () => void;
}

/** A blocking dialog, open for as long as it is mounted. */
export function Dialog({ title, message, icon, tone, children, actions, onDismiss }: DialogProps) {
  useAnnouncement(title);
  return (
    <Overlay onBackPress={onDismiss}>
      <SafeAreaView style={{ flex: 1 }}>
        <View className="flex-1 items-center justify-center p-gutter">
          <View
            role="alertdialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onDismiss}
            className="w-full max-w-md shrink gap-5 rounded-sheet bg-surface p-gutter"
          >
            <ScrollView style={{ flexGrow: 0 }}>
              <View className="gap-3">
                {icon && <IconTile icon={icon} tone={tone} />}
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {!!message && <Text color="muted">{message}</Text>}
                {children}
              </View>
            </ScrollView>
            <View className="gap-2.5">
              {actions.map((action) => (
                <Button key={action.label} {...action} />
              ))}
            </View>
          </View>
        </View>
      </SafeAreaView>
    </Overlay>
  );
}
