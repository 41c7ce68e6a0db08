import express from "express";

/**
 * A stand-in for the push gateway. Hand `pushSender` to createServer as a service and `router`
 * as middleware. The app's dev entry polls the router for the pushes to its device token.
 */
export function createPushInbox() {
  const pushes = [];
  const fetchedPushes = new WeakSet();
  const listPushesTo = (token) => pushes.filter((push) => push.token === token);

  const pushSender = {
    pushes,
    listPushesTo,
    async send(newPushes) {
      pushes.push(...newPushes);
      return newPushes.map(() => "sent");
    },
  };

  const router = express.Router().get("/dev/pushes/:token", (request, response) => {
    const newPushes = listPushesTo(request.params.token).filter((push) => !fetchedPushes.has(push));
    for (const push of newPushes) fetchedPushes.add(push);
    response.set({ "Access-Control-Allow-Origin": "*", "Cache-Control": "no-store" });
    response.json(newPushes);
  });

  return { pushSender, router };
}
