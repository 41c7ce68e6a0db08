import { findWaitingObstacle, isReleased, isWaiting } from "@aflos/rules/response-moves";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconDisc } from "@/components/ui/IconDisc";
import { ClockIcon } from "@/components/ui/icons";
import { Text } from "@/components/ui/Text";
import { useFormats } from "@/hooks/useFormats";
import { STATUS_APPEARANCES } from "./ResponseStatusPill";

function listPastSteps(response) {
  const { status, createdAt, viewedAt, acceptedAt, updatedAt, endReason } = response;
  const isFinal = status === "declined" || status === "withdrawn";
  const steps = [
    { status: "sent", time: createdAt },
    { status: "viewed", time: viewedAt },
    { status: "accepted", time: acceptedAt },
    { status, time: isFinal && updatedAt, quote: endReason, isRelease: isReleased(response) },
  ];
  return steps.filter((step) => step.time);
}

function ProgressStep({ icon, tint, title, time, description, quote, isLast }) {
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <IconDisc icon={icon} tint={tint} size={30} />
        {!isLast && <View className="w-0.5 flex-1 bg-hairline" />}
      </View>
      <View className={isLast ? "flex-1 gap-1 pt-1" : "flex-1 gap-1 pb-4 pt-1"}>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="label" className="max-w-full">
            {title}
          </Text>
          {time ? <Text variant="detail">{time}</Text> : null}
        </View>
        {description ? <Text variant="secondary">{description}</Text> : null}
        {quote ? (
          <View className="mt-1 rounded-xl bg-subtle px-3 py-2.5">
            <Text selectable variant="label" weight="normal">
              {quote}
            </Text>
          </View>
        ) : null}
      </View>
    </View>
  );
}

/** A response's steps with their times. The locum also sees their message and what comes next. */
export function ResponseProgress({ response, vacancy, party }) {
  const { t } = useTranslation();
  const { now, formatDayAndTime } = useFormats();
  const isLocum = party === "locum";

  const steps = listPastSteps(response).map(({ status, time, quote, isRelease }) => ({
    ...STATUS_APPEARANCES[status],
    title: t(isRelease ? "responseProgress.released" : `responseStatus.${status}`),
    time: formatDayAndTime(time),
    quote: status === "sent" && isLocum ? response.message : quote,
  }));
  if (isLocum && isWaiting(response)) {
    const obstacle = findWaitingObstacle({ response, vacancy, now });
    steps.push({
      icon: ClockIcon,
      tint: "amber",
      title: t(obstacle ? `responseObstacle.${obstacle}` : "responseProgress.waiting"),
      description: t(`responseProgress.next.${obstacle ?? "decision"}`),
    });
  }

  return (
    <View role="list">
      {steps.map((step, index) => (
        <ProgressStep key={step.title} {...step} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}
