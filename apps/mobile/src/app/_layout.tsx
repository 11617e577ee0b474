import { Stack } from "expo-router";

import { AppShell } from "@/components/shell/AppShell";
import { useLiveUpdates } from "@/hooks/useLiveUpdates";
import { useSession } from "@/hooks/useSession";

export { RenderErrorScreen as ErrorBoundary } from "@/components/shell/RenderErrorScreen";

export default function RootLayout() {
  const { status } = useSession();
  useLiveUpdates();
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={status === "signed_in"}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="visits/[id]/index" />
          <Stack.Screen name="visits/[id]/check-in" />
          <Stack.Screen name="visits/[id]/check-out" />
          <Stack.Screen name="visits/[id]/verify-pack" />
          <Stack.Screen name="service-users/[id]/index" />
          <Stack.Screen name="service-users/[id]/mar" />
          <Stack.Screen name="sync" />
        </Stack.Protected>
        <Stack.Protected guard={status === "signed_out"}>
          <Stack.Screen name="(auth)/sign-in" />
        </Stack.Protected>
      </Stack>
    </AppShell>
  );
}
