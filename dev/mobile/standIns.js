import { devPushChannel } from "./push/devPushChannel";

/** The services that the dev entries hand to the app instead of the real adapters. */
export const standIns = { pushChannel: devPushChannel };
