import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import Animated, { FadeIn } from "react-native-reanimated";

import { StateMessage } from "@/components/ui";
import { useAttendanceText } from "@/hooks/useAttendanceText";

import { AttendanceScreen, type AttendanceProps } from "./AttendanceScreen";

export const CONFIRMATION_DURATION_MS = 1800;

/** Confirms a check-in or check-out, then goes back to `nextPath` without needing a tap. */
export function RecordedStep({ visit, purpose, nextPath }: AttendanceProps & { nextPath: string }) {
  const { t } = useTranslation();
  const text = useAttendanceText(visit, purpose);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => router.dismissTo(nextPath), CONFIRMATION_DURATION_MS);
      return () => clearTimeout(timer);
    }, [nextPath]),
  );

  const nextAction = {
    label: t(`attendance.next.${purpose}`),
    onPress: () => router.dismissTo(nextPath),
  };
  return (
    <AttendanceScreen visit={visit} purpose={purpose} actions={[nextAction]}>
      {text && (
        <Animated.View entering={FadeIn.duration(200)}>
          <StateMessage icon="check" tone="success" title={text.title} message={text.description} />
        </Animated.View>
      )}
    </AttendanceScreen>
  );
}
