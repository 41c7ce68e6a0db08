import { canMakeMove, findWaitingObstacle } from "@aflos/rules/response-moves";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import {
  ResponseObstaclePill,
  ResponseStatusPill,
} from "@/components/responses/ResponseStatusPill";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { ChevronRightIcon } from "@/components/ui/icons";
import { Pill } from "@/components/ui/Pill";
import { ShiftTypeIcon } from "@/components/ui/ShiftTypeIcon";
import { Text } from "@/components/ui/Text";
import { useFormats } from "@/hooks/useFormats";
import { useMarkViewed } from "@/hooks/useMoveMutation";
import { useNow } from "@/hooks/useNow";
import { useResponseMove } from "@/hooks/useResponseMove";
import { getOtherParty, isViewerClient } from "./describeConversation";

const DECISIONS = [
  { move: "decline", variant: "secondary" },
  { move: "accept", variant: "primary" },
];

function ShiftStatus({ conversation }) {
  const { t } = useTranslation();
  const now = useNow();
  const { response, vacancy } = conversation;
  if (vacancy.removed) return <Pill label={t("vacancyStatus.removed")} />;
  if (response && findWaitingObstacle({ response, vacancy, now })) {
    const party = isViewerClient(conversation) ? "client" : "locum";
    return <ResponseObstaclePill response={response} vacancy={vacancy} party={party} />;
  }
  if (response) return <ResponseStatusPill response={response} />;
  return vacancy.status === "open" ? null : <Pill label={t(`vacancyStatus.${vacancy.status}`)} />;
}

function DecisionButtons({ conversation }) {
  const { t } = useTranslation();
  const now = useNow();
  const requestMove = useResponseMove();
  // On a small phone, the keyboard leaves too little height for both these and the messages.
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
  const { response, vacancy } = conversation;
  useMarkViewed(response);
  const locumName = getOtherParty(conversation, t).name;
  const decisions = DECISIONS.filter(({ move }) => canMakeMove(move, { response, vacancy, now }));
  if (decisions.length === 0 || isKeyboardOpen) return null;

  return (
    <View className="flex-row gap-2 px-4 pb-3">
      {decisions.map(({ move, variant }) => (
        <Button
          key={move}
          size="small"
          variant={variant}
          label={t(`receivedResponses.${move}`)}
          onPress={() => requestMove(move, { response, vacancy, locumName })}
          className="flex-1"
        />
      ))}
    </View>
  );
}

function getShiftScreen(conversation) {
  const { vacancyId, response } = conversation;
  if (!isViewerClient(conversation)) return ["VacancyDetail", { vacancyId }];
  return response
    ? ["ResponseDetail", { responseId: response.id }]
    : ["PostingDetail", { vacancyId }];
}

export function PinnedShift({ conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime, formatRate } = useFormats();
  const { vacancy, response } = conversation;

  return (
    <View className="border-b border-hairline bg-card">
      <Pressable
        role="button"
        accessibilityHint={t("thread.openShift")}
        onPress={() => navigation.navigate(...getShiftScreen(conversation), { pop: true })}
        className="flex-row items-center gap-3 px-4 py-2.5 active:opacity-60"
      >
        <ShiftTypeIcon type={vacancy.type} size={36} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="max-w-full">
            <Text variant="label">{formatDayAndTime(vacancy.startAt)}</Text>
            <Text variant="detail">{`${t(`shiftTitle.${vacancy.type}`)} · ${formatRate(vacancy.ratePerHour)}`}</Text>
          </View>
          <View className="max-w-full">
            <ShiftStatus conversation={conversation} />
          </View>
        </View>
        <Icon icon={ChevronRightIcon} size={18} color="field" className="-mx-1" />
      </Pressable>
      {response && isViewerClient(conversation) && <DecisionButtons conversation={conversation} />}
    </View>
  );
}
