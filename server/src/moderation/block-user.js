import { LIVE_EVENTS } from "@aflos/rules/live-events";
import { requireFound } from "../http/api-error.js";
import { endResponsesBetween } from "../responses/end-responses.js";
import { deleteBlock, insertBlock, mayBlockUser } from "./block-queries.js";

function announceBlockChange({ live }, { blockerId, blockedId }) {
  live.emitToUsers([blockerId, blockedId], LIVE_EVENTS.blocksChanged);
}

/** Also ends the waiting responses between the two users; their bookings stand. */
export async function blockUser(context, block) {
  requireFound(await mayBlockUser(context.db, block));
  const insertedCount = await context.db.runTransaction(async (transaction) => {
    await endResponsesBetween(context, transaction, {
      userId: block.blockerId,
      counterpartId: block.blockedId,
    });
    return insertBlock(transaction, block, context.clock.now());
  });
  if (insertedCount > 0) announceBlockChange(context, block);
}

export async function unblockUser(context, block) {
  const deletedCount = await deleteBlock(context.db, block);
  if (deletedCount > 0) announceBlockChange(context, block);
}
