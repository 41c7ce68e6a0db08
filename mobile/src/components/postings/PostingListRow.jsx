import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import {
  ChevronDownIcon,
  ChevronUpIcon,
  ClipboardListIcon,
  ClockIcon,
  PlusIcon,
} from "@/components/ui/icons";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Text } from "@/components/ui/Text";
import { DraftCard } from "./DraftCard";
import { PostingCard } from "./PostingCard";

export function NoPostings({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={ClipboardListIcon}
      title={title}
      message={t("postings.emptyMessage")}
      action={{
        label: t("postings.emptyAction"),
        icon: PlusIcon,
        onPress: () => navigation.navigate("PostShift"),
      }}
    />
  );
}

function PastToggle({ count, isExpanded, onPress }) {
  const { t } = useTranslation();
  return (
    <Card aria-expanded={isExpanded} onPress={onPress} className="mt-2 flex-row items-center gap-3">
      <Icon icon={ClockIcon} color="muted" />
      <Text weight="semibold" className="flex-1">
        {t("postings.past", { count })}
      </Text>
      <Icon icon={isExpanded ? ChevronUpIcon : ChevronDownIcon} color="muted" />
    </Card>
  );
}

/** Renders a row of useMyPostings. */
export function PostingListRow({ row, isFirst, onTogglePast }) {
  const { t } = useTranslation();
  switch (row.kind) {
    case "heading":
      return (
        <SectionHeading
          title={t(`vacancyStatus.${row.group}`)}
          count={row.count}
          className={isFirst ? undefined : "pt-2"}
        />
      );
    case "draft":
      return <DraftCard draft={row.draft} />;
    case "noUpcoming":
      return <NoPostings title={t("postings.noUpcomingTitle")} />;
    case "pastToggle":
      return <PastToggle count={row.count} isExpanded={row.isExpanded} onPress={onTogglePast} />;
    default:
      return <PostingCard posting={row.posting} />;
  }
}
