import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, ProgressBar, Text } from "@/components/ui";
import type { Me } from "@/lib/records";

const FIGURE_NAMES = ["entitled_days", "taken_days", "booked_days"] as const;

export function LeaveCard({ balance }: { balance: Me["leave_balance"] }) {
  const { t } = useTranslation(undefined, { keyPrefix: "profile.leave" });
  if (!balance) {
    return (
      <Card className="gap-1">
        <Text role="heading" variant="subheading">
          {t("title")}
        </Text>
        <Text variant="heading">{t("missingTitle")}</Text>
        <Text variant="detail" color="muted">
          {t("missingMessage")}
        </Text>
      </Card>
    );
  }

  const isExceeded = balance.remaining_days < 0;
  const dayCount = Math.abs(balance.remaining_days);
  return (
    <Card className="gap-3">
      <View>
        <Text role="heading" variant="subheading">
          {t("titleWithYear", { year: balance.year })}
        </Text>
        <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="display" color={isExceeded ? "danger" : "foreground"}>
            {dayCount}
          </Text>
          <Text color="muted">{t(isExceeded ? "exceeded" : "remaining", { count: dayCount })}</Text>
        </View>
      </View>
      <ProgressBar
        accessibilityLabel={t("progress")}
        total={balance.entitled_days}
        segments={[
          { value: balance.taken_days, tone: "success" },
          { value: balance.booked_days, tone: "primary" },
        ]}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {FIGURE_NAMES.map((name) => (
          <View key={name} accessible className="flex-row items-baseline gap-1">
            <Text variant="subheading">{balance[name]}</Text>
            <Text variant="caption" color="muted">
              {t(name)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
