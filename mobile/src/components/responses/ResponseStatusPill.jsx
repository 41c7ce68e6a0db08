import { findWaitingObstacle } from "@aflos/rules/response-moves";
import { useTranslation } from "react-i18next";
import {
  CheckIcon,
  EyeIcon,
  SendIcon,
  TriangleAlertIcon,
  UndoIcon,
  XIcon,
} from "@/components/ui/icons";
import { Pill } from "@/components/ui/Pill";
import { useNow } from "@/hooks/useNow";

export const STATUS_APPEARANCES = {
  sent: { tint: "grey", icon: SendIcon },
  viewed: { tint: "blue", icon: EyeIcon },
  accepted: { tint: "green", icon: CheckIcon },
  declined: { tint: "red", icon: XIcon },
  withdrawn: { tint: "grey", icon: UndoIcon },
};

const OBSTACLE_APPEARANCES = {
  termsChanged: { tint: "amber", icon: TriangleAlertIcon },
  overlap: { tint: "red", icon: TriangleAlertIcon },
};

export function ResponseStatusPill({ response: { status } }) {
  const { t } = useTranslation();
  return <Pill label={t(`responseStatus.${status}`)} {...STATUS_APPEARANCES[status]} />;
}

/** Labels a waiting response that cannot be accepted now, in the words of `party`. */
export function ResponseObstaclePill({ response, vacancy, party }) {
  const { t } = useTranslation();
  const obstacle = findWaitingObstacle({ response, vacancy, now: useNow() });
  if (!obstacle) return null;
  const label = t(`responseObstacle.${obstacle}`, { context: party });
  return <Pill label={label} className="self-start" {...OBSTACLE_APPEARANCES[obstacle]} />;
}
