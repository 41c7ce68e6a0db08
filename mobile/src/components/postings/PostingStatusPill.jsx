import { getCurrentStatus } from "@aflos/rules/vacancy-status";
import { useTranslation } from "react-i18next";
import { CheckIcon, LockIcon } from "@/components/ui/icons";
import { Pill } from "@/components/ui/Pill";
import { useNow } from "@/hooks/useNow";

const APPEARANCES = {
  open: { tint: "green" },
  filled: { tint: "green", icon: CheckIcon },
  closed: { icon: LockIcon },
};

export function PostingStatusPill({ vacancy }) {
  const { t } = useTranslation();
  const now = useNow();
  const status = vacancy.removed ? "removed" : getCurrentStatus(vacancy, now);
  return <Pill label={t(`vacancyStatus.${status}`)} {...APPEARANCES[status]} />;
}
