import { use, useRef } from "react";
import { View } from "react-native";

import { RevealViewContext } from "./FormScrollView";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

export function FieldError({ message }: { message: string | undefined }) {
  const revealView = use(RevealViewContext);
  const viewRef = useRef<View>(null);
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View ref={viewRef} onLayout={() => revealView?.(viewRef.current)} className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name="alert-circle" size={16} color="danger" />
      </View>
      <Text role="alert" variant="label" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
