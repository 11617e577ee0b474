import { View } from "react-native";

import { Card, Skeleton, SkeletonGroup } from "@/components/ui";

export function DaySkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton className="mt-2 h-4 w-24" />
      <Skeleton className="h-2" />
      {[0, 1, 2, 3].map((index) => (
        <Card key={index} className="flex-row gap-3">
          <Skeleton className="h-9 w-11" />
          <View className="flex-1 gap-3">
            <Skeleton className="h-4 w-1/2" />
            <Skeleton className="h-3 w-4/5" />
            <Skeleton className="h-3 w-2/3" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
