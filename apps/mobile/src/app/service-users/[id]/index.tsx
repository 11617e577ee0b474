import { useLocalSearchParams } from "expo-router";

import { ServiceUserScreen } from "@/components/service-users/ServiceUserScreen";

export default function ServiceUserRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ServiceUserScreen serviceUserId={id} />;
}
