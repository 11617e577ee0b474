import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Card, Notice, Text, usePalette } from "@/components/ui";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useOrganisation } from "@/hooks/useCurrentWorker";
import { getCoordinates } from "@/lib/geofence";
import type { Visit } from "@/lib/records";
import { splitAddress } from "@/lib/visits";

export function AddressCard({ serviceUser }: { serviceUser: Visit["service_user"] }) {
  const { t } = useTranslation();
  const { linking, map } = useAdapters();
  const { geofence_m: geofenceM } = useOrganisation();
  const palette = usePalette();
  const [hasMapsApp, setHasMapsApp] = useState(true);
  const coordinates = getCoordinates(serviceUser);
  const { firstLine, otherLines } = splitAddress(serviceUser.address);
  return (
    <Card variant="unpadded">
      {coordinates && map.MapPreview && (
        <View
          accessible
          role="img"
          aria-label={t("visits.mapLabel", { address: firstLine })}
          className="h-32"
          style={{ pointerEvents: "none" }}
        >
          <map.MapPreview {...coordinates} radiusM={geofenceM} color={palette.primary} />
        </View>
      )}
      <View className="gap-3 px-4 py-3.5">
        {/* The button keeps its width beside a short address, and fills a line under a long one. */}
        <View className="flex-row flex-wrap items-center gap-3">
          <View className="max-w-full grow-[99]">
            <Text variant="subheading">{firstLine}</Text>
            {!!otherLines && (
              <Text variant="caption" color="muted">
                {otherLines}
              </Text>
            )}
          </View>
          <Button
            label={t("visits.directions")}
            icon="navigation"
            variant="tinted"
            size="compact"
            className="grow"
            onPress={async () => setHasMapsApp(await linking.openDirections(serviceUser))}
          />
        </View>
        {!hasMapsApp && <Notice tone="warning" message={t("visits.noMapsApp")} isAlert />}
      </View>
    </Card>
  );
}
