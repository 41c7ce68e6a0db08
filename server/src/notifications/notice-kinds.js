import { WAITING_STATUSES } from "@aflos/rules/response-moves";

/**
 * Who is told what. `role` is the recipient's side of the vacancy.
 * A kind with `responseStatuses` goes to every locum whose response has one of them.
 */
export const NOTICE_KINDS = {
  response_received: { role: "client" },
  booking_withdrawn: { role: "client", isAlwaysMailed: true },
  locum_account_deleted: { role: "client", isAlwaysMailed: true },
  response_accepted: { role: "locum" },
  response_declined: { role: "locum" },
  booking_released: { role: "locum", isAlwaysMailed: true },
  client_account_deleted: { role: "locum", isAlwaysMailed: true },
  terms_changed: { role: "locum", responseStatuses: [...WAITING_STATUSES, "accepted"] },
  vacancy_filled: { role: "locum", responseStatuses: WAITING_STATUSES },
  vacancy_reopened: { role: "locum", responseStatuses: WAITING_STATUSES },
  vacancy_closed: { role: "locum", responseStatuses: WAITING_STATUSES },
  vacancy_removed: { role: "locum", responseStatuses: WAITING_STATUSES },
};
