import { findRespondRefusal } from "@aflos/rules/response-moves";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Footer } from "@/components/ui/Footer";
import { ClipboardListIcon, MessageCircleIcon } from "@/components/ui/icons";
import { Text } from "@/components/ui/Text";
import { useAccount } from "@/hooks/useAccount";
import { useNow } from "@/hooks/useNow";
import { useOpenConversation } from "@/hooks/useOpenConversation";

const LABEL_BY_REFUSAL = { already_responded: "responded", vacancy_unavailable: "closed" };

export function VacancyFooter({ vacancy, onRespond }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const now = useNow();
  const { openConversation, isOpening } = useOpenConversation();
  const { id: vacancyId, responded: hasResponded } = vacancy;
  const refusal = findRespondRefusal({ vacancy, locumId: account.id, hasResponded, now });

  if (refusal === "own_posting") {
    return (
      <Footer>
        <Button
          icon={ClipboardListIcon}
          label={t("vacancyDetail.yourPosting")}
          onPress={() => navigation.navigate("PostingDetail", { vacancyId })}
        />
      </Footer>
    );
  }
  if (!account.roles.includes("locum")) {
    return (
      <Footer>
        <Text variant="secondary" className="text-center">
          {t("errors.locum_role_required")}
        </Text>
      </Footer>
    );
  }
  return (
    <Footer className="flex-row flex-wrap">
      <Button
        variant="secondary"
        className="grow"
        icon={MessageCircleIcon}
        label={t("vacancyDetail.messageClient")}
        isLoading={isOpening}
        onPress={() => openConversation({ vacancyId })}
      />
      <Button
        className="grow-[8]"
        label={t(`vacancyDetail.${LABEL_BY_REFUSAL[refusal] ?? "respond"}`)}
        disabled={refusal !== null}
        onPress={onRespond}
      />
    </Footer>
  );
}
