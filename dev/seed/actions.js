import { HOUR_MS, MINUTE_MS } from "@aflos/rules/limits";
import { RESPONSE_MOVES } from "@aflos/rules/response-moves";
import { addCalendarDays, toDutchDate } from "@aflos/rules/time";
import { hashToken } from "../../server/src/accounts/access-tokens.js";
import { openConversation } from "../../server/src/messages/open-conversation.js";
import { markConversationRead } from "../../server/src/messages/read-conversation.js";
import { sendMessage } from "../../server/src/messages/send-message.js";
import { moveResponse } from "../../server/src/responses/move-response.js";
import { respondToVacancy } from "../../server/src/responses/respond-to-vacancy.js";
import { publishVacancies } from "../../server/src/vacancies/publish-vacancies.js";
import { buildShift, listTypesOn } from "./shifts.js";

/** Wraps the server's own actions, run on a clock that is set back, so the seed has a history. */
export function createSeedActions(baseContext, random) {
  const seedTime = baseContext.clock.now();
  let actionTime = seedTime;
  const context = { ...baseContext, clock: { now: () => actionTime } };

  function setClock(hoursAgo) {
    actionTime = new Date(seedTime - hoursAgo * HOUR_MS);
  }

  function advanceClock() {
    actionTime = new Date(actionTime.getTime() + random.getInteger(3, 14) * MINUTE_MS);
  }

  async function publishShift(client, { daysAhead, hoursAgo, type, ...overrides }) {
    setClock(hoursAgo);
    const date = addCalendarDays(toDutchDate(seedTime), daysAhead);
    const shift = { date, type: type ?? listTypesOn(date)[0], location: client.location };
    const postings = [{ ...buildShift(shift, random), ...overrides }];
    const [id] = await publishVacancies(context, context.db, { clientId: client.id, postings });
    return { id, client };
  }

  async function sendSeedMessage({ conversationId, sender, body }) {
    const draft = { conversationId, body, tokenHash: hashToken(sender.token) };
    const { seq } = await sendMessage(context, { ...draft, admit: (caller) => caller });
    await markConversationRead(context, { conversationId, readerId: sender.id, seq });
  }

  /** Each of `steps` is `{ move, reason }`, or `{ from, body }` with "locum" or "client". */
  async function addResponse(locum, vacancy, { hoursAgo, message, steps = [] }) {
    setClock(hoursAgo);
    const vacancyId = vacancy.id;
    const parties = { locum, client: vacancy.client };
    const response = await respondToVacancy(context, { vacancyId, locumId: locum.id, message });
    const { id: conversationId } = await openConversation(context, { caller: locum, vacancyId });

    for (const { move, reason, from, body } of steps) {
      advanceClock();
      if (move) {
        const userId = parties[RESPONSE_MOVES[move].party].id;
        await moveResponse(context, { responseId: response.id, userId, move, reason });
      } else {
        await sendSeedMessage({ conversationId, sender: parties[from], body });
      }
    }
  }

  return { publishShift, addResponse };
}
