import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { SlideInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BottomInset } from "./BottomInset";
import { Dialog } from "./Dialog";
import { FormScrollView } from "./FormScrollView";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

export interface SheetProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** Pinned below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** Asks for confirmation before closing. */
  hasUnsavedChanges?: boolean;
  onClose: () => void;
}

/**
 * A bottom sheet, open for as long as it is mounted. Its content reaches the portal one render
 * late, so an input's value must be held inside the content, as `FormTextField` does.
 */
export function Sheet({
  title,
  subtitle,
  children,
  footer,
  hasUnsavedChanges = false,
  onClose,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = () => (hasUnsavedChanges ? setIsConfirmingDiscard(true) : onClose());
  const cancelDiscard = () => setIsConfirmingDiscard(false);
  useAnnouncement(title);

  return (
    <>
      <Overlay onBackPress={requestClose}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={requestClose}
            style={{ flexGrow: 1, minHeight: insets.top + 12 }}
          />
          <Animated.View entering={SlideInDown.duration(220)} style={{ flexShrink: 1 }}>
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              onAccessibilityEscape={requestClose}
              className="shrink rounded-t-sheet bg-surface"
            >
              <View className="flex-row items-start gap-3 px-gutter pb-3 pt-gutter">
                <View className="min-h-touch flex-1 justify-center">
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                  {!!subtitle && (
                    <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
                      {subtitle}
                    </Text>
                  )}
                </View>
                <IconButton icon="x" accessibilityLabel={t("ui.close")} onPress={requestClose} />
              </View>
              <FormScrollView height="content" contentClassName="gap-3 px-gutter pb-1">
                {children}
              </FormScrollView>
              {!!footer && <View className="gap-2.5 px-gutter pt-3">{footer}</View>}
              <BottomInset />
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </Overlay>
      {isConfirmingDiscard && (
        <Dialog
          title={t("ui.discard.title")}
          message={t("ui.discard.message")}
          onDismiss={cancelDiscard}
          actions={[
            { label: t("ui.discard.cancel"), onPress: cancelDiscard },
            { label: t("ui.discard.confirm"), variant: "danger", onPress: onClose },
          ]}
        />
      )}
    </>
  );
}
