import { useLocalSearchParams } from "expo-router";

import { MarScreen } from "@/components/mar/MarScreen";

export default function MarRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MarScreen serviceUserId={id} />;
}
