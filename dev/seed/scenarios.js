// The history of the three test logins.

const VIEW = { move: "view" };
const ACCEPT = { move: "accept" };
const fromLocum = (body) => ({ from: "locum", body });
const fromClient = (body) => ({ from: "client", body });

export async function seedLocumHistory(
  { publishShift, addResponse },
  { locum, client, practices },
) {
  const [rijnoever, heuvelrug, brink, gooiland, groeneHart] = practices;

  await addResponse(
    locum,
    await publishShift(client, { daysAhead: 4, hoursAgo: 30, positions: 2 }),
    {
      hoursAgo: 3,
      message: "I know your post and can take this night. Happy to do the visits.",
      steps: [
        VIEW,
        fromClient("Good to hear. Do you still have your access badge?"),
        fromLocum("I do. Is there a driver all night?"),
        ACCEPT,
        fromClient("Yes, the driver starts at 23:00 too."),
        fromClient("If the door is locked, call the triage desk on 033 000 00 02."),
      ],
    },
  );
  await addResponse(locum, await publishShift(rijnoever, { daysAhead: 6, hoursAgo: 50 }), {
    hoursAgo: 27,
    message: "I am available, and I live ten minutes away.",
    steps: [VIEW, fromClient("Thank you. We will decide by Monday."), fromLocum("That is fine.")],
  });
  await addResponse(locum, await publishShift(brink, { daysAhead: 9, hoursAgo: 5 }), {
    hoursAgo: 1,
  });
  await addResponse(locum, await publishShift(heuvelrug, { daysAhead: 12, hoursAgo: 120 }), {
    hoursAgo: 100,
    steps: [VIEW, ACCEPT, fromLocum("Thanks, see you then.")],
  });
  await addResponse(locum, await publishShift(gooiland, { daysAhead: 7, hoursAgo: 150 }), {
    hoursAgo: 140,
    steps: [VIEW, { move: "decline" }],
  });
  await addResponse(locum, await publishShift(groeneHart, { daysAhead: 15, hoursAgo: 200 }), {
    hoursAgo: 190,
    steps: [{ move: "withdraw", reason: "I have a course that day after all." }],
  });
  await addResponse(
    locum,
    await publishShift(client, { daysAhead: -12, hoursAgo: 500, positions: 1 }),
    {
      hoursAgo: 480,
      steps: [
        VIEW,
        ACCEPT,
        fromClient("Welcome! Your badge is at the desk."),
        fromLocum("Thanks."),
      ],
    },
  );
}

export async function seedClientHistory({ publishShift, addResponse }, { client, locums }) {
  const busyShift = await publishShift(client, { daysAhead: 3, hoursAgo: 40, positions: 3 });
  await addResponse(locums[1], busyShift, { hoursAgo: 36, steps: [VIEW, ACCEPT] });
  await addResponse(locums[0], busyShift, {
    hoursAgo: 2,
    message: "I have worked with you before and can start earlier if that helps.",
    steps: [fromLocum("Is the car park open at night?")],
  });
  await addResponse(locums[2], busyShift, { hoursAgo: 0.5 });

  const filledShift = await publishShift(client, { daysAhead: 2, hoursAgo: 90, positions: 1 });
  await addResponse(locums[4], filledShift, { hoursAgo: 85, steps: [VIEW] });
  await addResponse(locums[3], filledShift, {
    hoursAgo: 80,
    message: "Available for the whole shift.",
    steps: [VIEW, ACCEPT, fromClient("You are on the roster. Thank you!")],
  });

  const workedShift = await publishShift(client, { daysAhead: -6, hoursAgo: 300, positions: 1 });
  await addResponse(locums[0], workedShift, { hoursAgo: 290, steps: [VIEW, ACCEPT] });
  await publishShift(client, { daysAhead: -3, hoursAgo: 220 });
}
