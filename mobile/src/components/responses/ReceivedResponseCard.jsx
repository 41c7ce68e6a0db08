import { isWaiting } from "@aflos/rules/response-moves";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { ResponseDecisionButtons } from "./ResponseDecisionButtons";
import { ResponseObstaclePill, ResponseStatusPill } from "./ResponseStatusPill";

function ResponderRow({ response }) {
  const { t } = useTranslation();
  const { displayName, bigNumber, earlierShiftCount, status } = response;
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={displayName} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="bold" numberOfLines={2} className="max-w-full">
            {displayName ?? t("user.deleted")}
          </Text>
          {status === "sent" ? (
            <Pill tint="amber" label={t("receivedResponses.new")} />
          ) : (
            <ResponseStatusPill response={response} />
          )}
        </View>
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="detail">
            {bigNumber
              ? t("profile.bigNumberValue", { bigNumber })
              : t("receivedResponses.noBigNumber")}
          </Text>
          {earlierShiftCount > 0 && (
            <Text variant="detail" weight="semibold" color="onGreen">
              {t("receivedResponses.earlierShifts", { count: earlierShiftCount })}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

export function ReceivedResponseCard({ response, vacancy }) {
  const navigation = useNavigation();
  return (
    <Card isPadded={false}>
      <Pressable
        role="button"
        className="gap-2.5 p-4 active:opacity-70"
        onPress={() => navigation.navigate("ResponseDetail", { responseId: response.id })}
      >
        <ResponderRow response={response} />
        {isWaiting(response) && response.message !== null && (
          <Text variant="label" weight="normal" numberOfLines={2}>
            {response.message}
          </Text>
        )}
        <ResponseObstaclePill response={response} vacancy={vacancy} party="client" />
      </Pressable>
      {isWaiting(response) && (
        <View className="-mt-1 px-4 pb-4">
          <ResponseDecisionButtons response={response} vacancy={vacancy} size="small" />
        </View>
      )}
    </Card>
  );
}
