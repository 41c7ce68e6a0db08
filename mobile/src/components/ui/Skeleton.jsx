import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { joinClasses } from "@/utils/joinClasses";
import { Card } from "./Card";

/** A grey placeholder; `className` gives its size. */
export function Skeleton({ className }) {
  return <View className={joinClasses("rounded-full bg-hairline", className)} />;
}

function SkeletonRow({ className }) {
  return (
    <View className={joinClasses("flex-row items-center gap-3", className)}>
      <Skeleton className="h-11 w-11" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-2/5" />
        <Skeleton className="h-3 w-3/5" />
      </View>
    </View>
  );
}

/** Announces its placeholder children as one "Loading" element. */
export function SkeletonGroup(props) {
  const { t } = useTranslation();
  return <View accessible role="progressbar" aria-label={t("states.loading")} {...props} />;
}

export function CardsSkeleton({ count = 3, className }) {
  return (
    <SkeletonGroup className={joinClasses("gap-3", className)}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-3">
          <SkeletonRow />
          <Skeleton className="h-3.5 w-4/5" />
          <Skeleton className="h-3.5 w-1/2" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function RowsSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: 5 }, (_, index) => (
        <SkeletonRow key={index} className="border-b border-hairline bg-card p-4" />
      ))}
    </SkeletonGroup>
  );
}
