import { countCalendarDays, toDutchDate } from "@aflos/rules/time";

/** Returns the other party as `{ id, name }`, with a name also for a deleted account. */
export function getOtherParty({ otherParty }, t) {
  return { id: otherParty.id, name: otherParty.name ?? t("user.deleted") };
}

export function isViewerClient({ otherParty, locumId }) {
  return otherParty.id === locumId;
}

export function describeStatusLine(message, conversation, t) {
  const { id, name } = getOtherParty(conversation, t);
  return t(`statusLine.${message.kind}`, {
    context: message.senderId === id ? "other" : "own",
    name,
  });
}

/** 0 for today, also when a slow device clock puts `instant` in the future. */
export function countDaysAgo(instant, now) {
  return Math.max(0, countCalendarDays(toDutchDate(instant), toDutchDate(now)));
}
