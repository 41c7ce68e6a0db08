import { profileSchema } from "@aflos/rules/schemas/accounts";
import { parseInput } from "../http/parse-input.js";
import { lockCaller } from "./lock-caller.js";
import { saveAccount } from "./queries.js";

function applyChanges(account, changes) {
  const updated = { ...account, ...changes };
  const hasHomeMoved = updated.homeLat !== account.homeLat || updated.homeLng !== account.homeLng;
  // homeText describes the coordinates, so it does not outlive them.
  if (updated.homeLat === null || (hasHomeMoved && !changes.homeText)) updated.homeText = null;
  // Every posting shows a practice name. A new client who gives none posts under their own name.
  if (updated.roles.includes("client") && changes.practiceName === undefined) {
    updated.practiceName ??= updated.displayName;
  }
  return { ...updated, ...parseInput(profileSchema, updated) };
}

export function updateAccount({ db }, { userId, changes }) {
  return db.runTransaction(async (transaction) => {
    const account = await lockCaller(transaction, userId);
    return saveAccount(transaction, applyChanges(account, changes));
  });
}
