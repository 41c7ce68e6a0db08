import { getTownName } from "@aflos/rules/text";
import { addCalendarDays, toDutchDate } from "@aflos/rules/time";
import { createLive } from "../../server/src/live/create-live.js";
import { createRandom } from "../random.js";
import { createVerifiedUser } from "../verified-user.js";
import { createSeedActions } from "./actions.js";
import {
  CLIENT_LOGIN,
  DUAL_ROLE_LOGIN,
  LOCUM_LOGIN,
  OTHER_LOCUM_NAMES,
  OTHER_PRACTICES,
} from "./people.js";
import { seedClientHistory, seedLocumHistory } from "./scenarios.js";
import { listTypesOn } from "./shifts.js";

const BACKGROUND_SHIFT_COUNT = 135;

async function createUsers(context, profiles) {
  const users = [];
  for (const profile of profiles) users.push(await createVerifiedUser(context, profile));
  return users;
}

function buildLocumProfile(displayName, index) {
  const { locationText, lat, lng } = OTHER_PRACTICES[index % OTHER_PRACTICES.length].location;
  const bigNumber = `${index + 10}01`.padStart(11, "0");
  return {
    displayName,
    bigNumber,
    homeText: getTownName(locationText),
    homeLat: lat,
    homeLng: lng,
  };
}

async function seedBackgroundShifts({ publishShift }, { clients, random, today }) {
  for (let index = BACKGROUND_SHIFT_COUNT; index > 0; index -= 1) {
    const daysAhead = random.getInteger(1, 42);
    const type = random.pickItem(listTypesOn(addCalendarDays(today, daysAhead)));
    await publishShift(random.pickItem(clients), { daysAhead, type, hoursAgo: index * 1.7 - 1.5 });
  }
}

async function insertMarketplace(context) {
  const random = createRandom("dev");
  const actions = createSeedActions(context, random);
  const [locum, client, dualRoleUser] = await createUsers(context, [
    LOCUM_LOGIN,
    CLIENT_LOGIN,
    DUAL_ROLE_LOGIN,
  ]);
  const practices = await createUsers(
    context,
    OTHER_PRACTICES.map((practice) => ({ ...practice, roles: ["client"] })),
  );
  const locums = await createUsers(context, OTHER_LOCUM_NAMES.map(buildLocumProfile));
  await context.db.execute(
    "UPDATE preferences SET max_distance_km = 40, min_rate = 100 WHERE user_id = $1",
    [locum.id],
  );

  const clients = [client, dualRoleUser, ...practices];
  await seedBackgroundShifts(actions, { clients, random, today: toDutchDate(context.clock.now()) });
  await seedLocumHistory(actions, { locum, client, practices });
  await seedClientHistory(actions, { client, locums });
  await seedClientHistory(actions, { client: dualRoleUser, locums: locums.slice(5) });
  // The history is in the past, so its alerts and notices must not be sent now.
  await context.db.execute("TRUNCATE alert_runs, deliveries, message_notices");
}

/** Seeds a database that has no vacancies, in one transaction. */
export async function seedMarketplaceOnce(services) {
  const { db } = services;
  if (await db.queryRow("SELECT FROM vacancies LIMIT 1")) return;

  await db.runTransaction((transaction) => {
    const sharedTransaction = { ...transaction, runTransaction: (work) => work(transaction) };
    return insertMarketplace({ ...services, db: sharedTransaction, live: createLive(services) });
  });
}
