import { canMakeMove, isBooking } from "@aflos/rules/response-moves";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AddToCalendarButton } from "@/components/responses/AddToCalendarButton";
import { ResponseProgress } from "@/components/responses/ResponseProgress";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { UndoIcon } from "@/components/ui/icons";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useNow } from "@/hooks/useNow";
import { useResponseMove } from "@/hooks/useResponseMove";

export function OwnResponseSection({ vacancy }) {
  const { t } = useTranslation();
  const requestMove = useResponseMove();
  const { response } = vacancy;
  const subject = { response, vacancy, now: useNow() };

  return (
    <Card className="gap-3">
      <SectionHeading title={t("vacancyDetail.yourResponse")} />
      <ResponseProgress response={response} vacancy={vacancy} party="locum" />
      {canMakeMove("withdraw", subject) && (
        <View className="flex-row flex-wrap gap-2 pt-1">
          {isBooking(response) && (
            <AddToCalendarButton response={response} vacancy={vacancy} className="grow" />
          )}
          <Button
            variant="secondary"
            size="small"
            className="grow"
            icon={UndoIcon}
            label={t("myResponses.withdraw")}
            onPress={() => requestMove("withdraw", subject)}
          />
        </View>
      )}
    </Card>
  );
}
