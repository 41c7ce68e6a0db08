import { findWaitingObstacle } from "@aflos/rules/response-moves";
import { getTownName } from "@aflos/rules/text";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { ContentScrollView } from "@/components/ui/ContentScrollView";
import { Footer } from "@/components/ui/Footer";
import { CalendarIcon, HandshakeIcon } from "@/components/ui/icons";
import { InfoRow } from "@/components/ui/InfoRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { SHIFT_TYPE_ICONS } from "@/components/ui/ShiftTypeIcon";
import { Text } from "@/components/ui/Text";
import { useFormats } from "@/hooks/useFormats";
import { useMarkViewed } from "@/hooks/useMoveMutation";
import { BigRegisterRow } from "./BigRegisterRow";
import { PhoneRow } from "./PhoneRow";
import { ResponseDecisionButtons } from "./ResponseDecisionButtons";
import { ResponseProgress } from "./ResponseProgress";

function PostingRow({ vacancy }) {
  const { t } = useTranslation();
  const { formatShiftPeriod, formatRate } = useFormats();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon={CalendarIcon}
      label={formatShiftPeriod(vacancy)}
      description={`${t(`shiftTitle.${vacancy.type}`)} · ${formatRate(vacancy.ratePerHour)}`}
      onPress={() => navigation.navigate("PostingDetail", { vacancyId: vacancy.id }, { pop: true })}
    />
  );
}

function EarlierShifts({ response: { earlierShifts, earlierShiftCount } }) {
  const { t } = useTranslation();
  const { formatShiftPeriod } = useFormats();
  if (earlierShiftCount === 0) {
    return (
      <SettingsGroup>
        <InfoRow
          icon={HandshakeIcon}
          title={t("responseDetail.firstShiftTitle")}
          description={t("responseDetail.firstShiftText")}
        />
      </SettingsGroup>
    );
  }
  return (
    <SettingsGroup title={t("receivedResponses.earlierShifts", { count: earlierShiftCount })}>
      {earlierShifts.map((shift) => (
        <InfoRow
          key={shift.id}
          icon={SHIFT_TYPE_ICONS[shift.type]}
          title={formatShiftPeriod(shift)}
          description={`${t(`shiftTitle.${shift.type}`)} · ${getTownName(shift.locationText)}`}
        />
      ))}
    </SettingsGroup>
  );
}

export function ReceivedResponseDetail({ response }) {
  const { t } = useTranslation();
  const { now } = useFormats();
  const { vacancy, message, phone } = response;
  const obstacle = findWaitingObstacle({ response, vacancy, now });
  useMarkViewed(response);

  return (
    <>
      <ContentScrollView>
        {obstacle && (
          <Banner
            tint="amber"
            title={t(`responseObstacle.${obstacle}`, { context: "client" })}
            message={t(`responseDetail.obstacle.${obstacle}`)}
          />
        )}
        <Card className="gap-2">
          <SectionHeading title={t("responseDetail.message")} />
          <Text selectable color={message ? "foreground" : "muted"}>
            {message ?? t("responseDetail.noMessage")}
          </Text>
        </Card>
        <SettingsGroup>
          <PostingRow vacancy={vacancy} />
          <BigRegisterRow bigNumber={response.bigNumber} />
          {phone ? <PhoneRow phone={phone} /> : null}
        </SettingsGroup>
        <EarlierShifts response={response} />
        <Card className="gap-3">
          <SectionHeading title={t("responseDetail.progress")} />
          <ResponseProgress response={response} vacancy={vacancy} party="client" />
        </Card>
      </ContentScrollView>
      <Footer>
        <ResponseDecisionButtons response={response} vacancy={vacancy} />
      </Footer>
    </>
  );
}
