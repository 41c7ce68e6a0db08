import { describeDelivery, getDeliveryTarget } from "./describe-delivery.js";
import { deleteDeviceTokens } from "./queries.js";

// A delivery takes the first of these that one of its devices has.
const OUTCOME_PRECEDENCE = ["sent", "unknown", "deferred"];

function buildPushes(context, delivery) {
  const { pushTitle, pushBody } = describeDelivery(context, delivery);
  return delivery.devices.map((device) => ({
    ...device,
    deliveryId: delivery.id,
    title: pushTitle,
    body: pushBody,
    data: { userId: delivery.userId, ...getDeliveryTarget(delivery) },
  }));
}

function combineOutcomes(deviceOutcomes) {
  return OUTCOME_PRECEDENCE.find((outcome) => deviceOutcomes.includes(outcome)) ?? "refused";
}

export const pushChannel = {
  isEnabledFor: ({ notifyPush, devices }) => notifyPush && devices.length > 0,

  /** Resolves with an outcome for each delivery. */
  async sendDeliveries(context, deliveries, signal) {
    const { db, logger, pushSender } = context;
    if (!pushSender) return deliveries.map(() => "refused");

    const pushes = deliveries.flatMap((delivery) => buildPushes(context, delivery));
    const outcomes = await pushSender.send(pushes, { signal });

    const deadTokens = pushes
      .filter((_push, index) => outcomes[index] === "unregistered")
      .map((push) => push.token);
    // A failure here must not discard the outcomes; the next push reports these tokens again.
    await deleteDeviceTokens(db, deadTokens).catch((error) => {
      logger.warn({ err: error }, "cannot delete unregistered device tokens");
    });

    return deliveries.map(({ id }) =>
      combineOutcomes(outcomes.filter((_outcome, index) => pushes[index].deliveryId === id)),
    );
  },
};
