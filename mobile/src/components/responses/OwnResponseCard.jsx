import { isBooking, isWaiting } from "@aflos/rules/response-moves";
import { hasEnded } from "@aflos/rules/time";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { UndoIcon } from "@/components/ui/icons";
import { Text } from "@/components/ui/Text";
import { VacancyCard } from "@/components/vacancies/VacancyCard";
import { useFormats } from "@/hooks/useFormats";
import { useResponseMove } from "@/hooks/useResponseMove";
import { AddToCalendarButton } from "./AddToCalendarButton";
import { ResponseObstaclePill, ResponseStatusPill } from "./ResponseStatusPill";
import { SwipeToWithdraw } from "./SwipeToWithdraw";

// The negative margins keep a 44-point button from making the card taller.
const INLINE_BUTTON = { variant: "ghost", size: "small", className: "-my-2.5 -mr-3 ml-auto" };

function CardFooter({ response, onWithdraw }) {
  const { t } = useTranslation();
  const { now, formatTimeAgo } = useFormats();
  const { vacancy } = response;
  return (
    <View className="gap-2">
      <ResponseObstaclePill response={response} vacancy={vacancy} party="locum" />
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-3">
        <ResponseStatusPill response={response} />
        <Text variant="detail" className="grow basis-16">
          {formatTimeAgo(response.updatedAt)}
        </Text>
        {isWaiting(response) && (
          <Button
            {...INLINE_BUTTON}
            icon={UndoIcon}
            label={t("myResponses.withdraw")}
            onPress={onWithdraw}
          />
        )}
        {isBooking(response) && !hasEnded(vacancy, now) && (
          <AddToCalendarButton {...INLINE_BUTTON} response={response} vacancy={vacancy} />
        )}
      </View>
    </View>
  );
}

export function OwnResponseCard({ response }) {
  const navigation = useNavigation();
  const requestMove = useResponseMove();
  const { vacancy } = response;
  const openVacancy = () => navigation.navigate("VacancyDetail", { vacancyId: vacancy.id });
  const withdrawResponse = () => requestMove("withdraw", { response, vacancy });

  const renderCard = (onPress) => (
    <VacancyCard
      vacancy={vacancy}
      onPress={onPress}
      footer={<CardFooter response={response} onWithdraw={withdrawResponse} />}
    />
  );

  if (!isWaiting(response)) return renderCard(openVacancy);
  return (
    <SwipeToWithdraw
      // Without the key, FlashList would recycle an open row onto another response.
      key={response.id}
      onPress={openVacancy}
      onWithdraw={withdrawResponse}
      renderCard={renderCard}
    />
  );
}
