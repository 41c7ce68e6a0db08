import { hasBookings, isActive } from "@aflos/rules/postings";
import { getTownName } from "@aflos/rules/text";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { Header } from "@/components/ui/Header";
import { CopyIcon, LockIcon, PencilIcon, TrashIcon } from "@/components/ui/icons";
import { Text } from "@/components/ui/Text";
import { useFormats } from "@/hooks/useFormats";
import { useNow } from "@/hooks/useNow";
import { usePostingActions } from "@/hooks/usePostingActions";
import { joinUnbroken } from "@/utils/joinUnbroken";
import { PostingStatusPill } from "./PostingStatusPill";

// On a narrower screen, the four actions fit one row only without their icons.
const MIN_WIDTH_FOR_ICONS = 375;

function ActionChip({ icon, ...props }) {
  const { width } = useWindowDimensions();
  return (
    <Chip variant="header" icon={width >= MIN_WIDTH_FOR_ICONS ? icon : undefined} {...props} />
  );
}

function PostingActions({ vacancy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestClose, requestDelete } = usePostingActions(vacancy);
  const canChange = isActive(vacancy, useNow());
  const params = { vacancyId: vacancy.id };
  return (
    <View>
      <View className="flex-row flex-wrap gap-x-1.5">
        {canChange && (
          <ActionChip
            icon={PencilIcon}
            label={t("postingDetail.edit")}
            onPress={() => navigation.navigate("EditPosting", params)}
          />
        )}
        <ActionChip
          icon={CopyIcon}
          label={t("postingDetail.repeat")}
          onPress={() => navigation.navigate("RepeatPosting", params)}
        />
        {canChange && (
          <ActionChip icon={LockIcon} label={t("postingDetail.close")} onPress={requestClose} />
        )}
        <ActionChip
          icon={TrashIcon}
          label={t("postingDetail.delete")}
          disabled={hasBookings(vacancy)}
          onPress={requestDelete}
        />
      </View>
      {hasBookings(vacancy) && (
        <Text variant="detail" color="onHeaderMuted">
          {t("postingDetail.deleteUnavailable")}
        </Text>
      )}
    </View>
  );
}

export function PostingHeader({ vacancy }) {
  const { t } = useTranslation();
  const { formatShiftPeriod, formatRate } = useFormats();
  const { positions, positionsFilled } = vacancy;
  const details = [
    getTownName(vacancy.locationText),
    formatRate(vacancy.ratePerHour),
    t("postings.positionsFilled", { positionsFilled, positions }),
  ];
  return (
    <Header
      leading="back"
      title={t(`shiftTitle.${vacancy.type}`)}
      right={<PostingStatusPill vacancy={vacancy} />}
    >
      <View className="-mb-1 gap-0.5">
        <Text variant="figure" color="onHeader">
          {formatShiftPeriod(vacancy)}
        </Text>
        <Text variant="secondary" color="onHeaderMuted" numberOfLines={2}>
          {joinUnbroken(details, " · ")}
        </Text>
      </View>
      {!vacancy.removed && <PostingActions vacancy={vacancy} />}
    </Header>
  );
}
