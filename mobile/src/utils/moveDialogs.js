// What each move's confirmation dialog says: the options of useConfirm, plus the success toast.
import { MAX_REASON_LENGTH } from "@aflos/rules/limits";
import { isBooking, isShortNotice } from "@aflos/rules/response-moves";
import { countPositionsLeft } from "@aflos/rules/vacancy-status";

function joinParagraphs(...paragraphs) {
  return paragraphs.filter(Boolean).join("\n\n");
}

function describeShortNotice(getText, { vacancy, now }) {
  if (!isShortNotice(vacancy, now)) return null;
  return getText(vacancy.clientPhone ? "shortNoticeWithPhone" : "shortNotice");
}

const DIALOG_OPTIONS = {
  accept: (getText, { vacancy }) => ({
    isDestructive: false,
    message: joinParagraphs(
      getText("message"),
      countPositionsLeft(vacancy) === 1 && getText("lastPosition"),
    ),
  }),
  decline: () => ({}),
  release: (getText, { vacancy }) => ({
    message: joinParagraphs(getText("message"), vacancy.status === "filled" && getText("reopens")),
    cancelLabel: getText("cancel"),
    field: { label: getText("reason"), maxCharacters: MAX_REASON_LENGTH },
  }),
  withdraw: (getText) => ({ cancelLabel: getText("cancel") }),
  withdrawBooking: (getText, subject) => ({
    message: joinParagraphs(describeShortNotice(getText, subject), getText("message")),
    cancelLabel: getText("cancel"),
    field: { label: getText("reason"), maxCharacters: MAX_REASON_LENGTH, isOptional: true },
  }),
};

export function describeMove(move, { response, vacancy, locumName }, { t, formats }) {
  const dialogName = move === "withdraw" && isBooking(response) ? "withdrawBooking" : move;
  const getText = (key) =>
    t(`responseMove.${dialogName}.${key}`, {
      name: locumName ?? t("user.deleted"),
      period: formats.formatShiftPeriod(vacancy),
      rate: formats.formatRate(vacancy.ratePerHour),
      phone: vacancy.clientPhone,
    });

  return {
    title: getText("title"),
    message: getText("message"),
    confirmLabel: getText("confirm"),
    successMessage: getText("done"),
    isDestructive: true,
    ...DIALOG_OPTIONS[dialogName](getText, { vacancy, now: formats.now }),
  };
}
