import { bookLocum, publishVacancy, respondToVacancy } from "../../support/fixtures.js";

let userCount = 0;

// Each home is unique, so that it can be recognised in an answer.
function createUserWithHome(server, roles) {
  userCount += 1;
  const digits = String(userCount).padStart(4, "0");
  return server.createUser({
    roles,
    homeText: `Privélaan ${digits}, Utrecht`,
    homeLat: Number(`52.09${digits}7`),
    homeLng: Number(`5.12${digits}7`),
  });
}

/** Two parties with a record of every kind between them, and an outsider who has both roles. */
export async function createScenario(server) {
  const client = await createUserWithHome(server, ["client"]);
  const locum = await createUserWithHome(server, ["locum"]);
  const outsider = await createUserWithHome(server, ["locum", "client"]);
  await server.db.execute("UPDATE preferences SET notify_email = false WHERE notify_email");

  const vacancy = await publishVacancy(client);
  const unansweredVacancy = await publishVacancy(client);
  const response = await respondToVacancy(locum, vacancy, { message: "I am available." });
  const laterNight = { startAt: "2027-01-20T23:00:00+01:00", endAt: "2027-01-21T08:00:00+01:00" };
  const booking = await bookLocum({
    client,
    locum,
    vacancy: await publishVacancy(client, laterNight),
  });
  const conversation = await locum.api.post("/conversations", { vacancyId: vacancy.id });
  const calendarLink = await locum.api.post("/calendar-link");

  return {
    users: { client, locum, outsider },
    vacancy,
    unansweredVacancy,
    response,
    booking,
    conversation,
    calendarToken: calendarLink.url.split("/").at(-2),
  };
}
