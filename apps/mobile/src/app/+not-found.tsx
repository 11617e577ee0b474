import { Redirect } from "expo-router";

import { useSession } from "@/hooks/useSession";

export default function NotFoundScreen() {
  const { status } = useSession();
  return <Redirect href={status === "signed_in" ? "/" : "/sign-in"} />;
}
