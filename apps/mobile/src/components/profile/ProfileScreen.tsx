import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryStatus } from "@/components/common/QueryBoundary";
import { SignOutButton } from "@/components/sync/SignOutButton";
import {
  Avatar,
  Button,
  Card,
  Dialog,
  ListCard,
  ListRow,
  Screen,
  Section,
  Text,
} from "@/components/ui";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useCachedQuery } from "@/hooks/useCachedQuery";
import { useCurrentWorker } from "@/hooks/useCurrentWorker";
import { createMeQuery } from "@/services/me.service";

import { ChangePasswordSheet } from "./ChangePasswordSheet";
import { ContactDetailsSheet } from "./ContactDetailsSheet";
import { LeaveCard } from "./LeaveCard";
import { SyncRow } from "./SyncRow";

type OverlayName = "details" | "password" | "password_saved";

export function ProfileScreen() {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const query = useCachedQuery(createMeQuery());
  const worker = useCurrentWorker();
  const [overlayName, setOverlayName] = useState<OverlayName | null>(null);
  const closeOverlay = () => setOverlayName(null);

  function confirmSave(nextOverlayName: OverlayName | null): void {
    haptics.playConfirmation();
    setOverlayName(nextOverlayName);
  }

  return (
    <Screen title={t("profile.title")} onRefresh={() => query.refetch()}>
      {query.status === "content" && <QueryStatus query={query} />}
      <Card className="flex-row items-center gap-3">
        <Avatar name={worker.full_name} size="large" />
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{worker.full_name}</Text>
          <Text variant="caption" color="muted">
            {[t(`profile.roles.${worker.role}`), worker.organisation.name].join(" · ")}
          </Text>
        </View>
      </Card>
      <LeaveCard balance={worker.leave_balance} />
      <Section
        title={t("profile.details.title")}
        trailing={
          <Button
            variant="link"
            className="-my-3"
            label={t("profile.details.edit")}
            accessibilityLabel={t("profile.details.editTitle")}
            onPress={() => setOverlayName("details")}
          />
        }
      >
        <ListCard>
          <ListRow
            icon="phone"
            tone="success"
            label={t("profile.details.phone")}
            title={worker.phone ?? t("profile.details.missing")}
          />
          <ListRow
            icon="heart"
            tone="danger"
            label={t("profile.details.emergencyContact")}
            title={worker.emergency_contact ?? t("profile.details.missing")}
          />
          <ListRow
            icon="lock"
            tone="muted"
            label={worker.email}
            title={t("profile.password.title")}
            onPress={() => setOverlayName("password")}
          />
          <SyncRow />
        </ListCard>
      </Section>
      <SignOutButton />

      {overlayName === "details" && (
        <ContactDetailsSheet onSaved={() => confirmSave(null)} onClose={closeOverlay} />
      )}
      {overlayName === "password" && (
        <ChangePasswordSheet onSaved={() => confirmSave("password_saved")} onClose={closeOverlay} />
      )}
      {overlayName === "password_saved" && (
        <Dialog
          icon="check"
          tone="success"
          title={t("profile.password.savedTitle")}
          message={t("profile.password.savedMessage")}
          actions={[{ label: t("ui.close"), onPress: closeOverlay }]}
          onDismiss={closeOverlay}
        />
      )}
    </Screen>
  );
}
