import { clsx } from "clsx";
import { Pressable, View } from "react-native";

import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";
import type { Tone } from "./theme";

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, since the native control alone is under the minimum target size. */
export function SwitchRow({ label, description, icon, tone, value, onChange }: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      className="active:opacity-70"
    >
      <ListRow
        title={label}
        description={description}
        icon={icon}
        tone={tone}
        trailing={
          <View
            className={clsx(
              "h-8 w-[52px] justify-center rounded-full px-[3px]",
              value ? "items-end bg-primary" : "items-start bg-control",
            )}
          >
            <View className="h-[26px] w-[26px] rounded-full bg-on-primary" />
          </View>
        }
      />
    </Pressable>
  );
}
