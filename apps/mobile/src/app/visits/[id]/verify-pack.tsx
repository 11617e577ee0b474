import { useLocalSearchParams } from "expo-router";

import { VerifyPackScreen } from "@/components/verification/VerifyPackScreen";

export default function VerifyPackRoute() {
  const { id, medicationId, dueAt, administrationId } = useLocalSearchParams<{
    id: string;
    medicationId: string;
    dueAt?: string;
    administrationId?: string;
  }>();
  return (
    <VerifyPackScreen
      target={{ visitId: id, medicationId, dueAt: dueAt ?? null, administrationId }}
    />
  );
}
