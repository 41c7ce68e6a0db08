import assert from "node:assert/strict";
import { after, test } from "node:test";
import { HOUR_MS } from "@aflos/rules/limits";
import fc from "fast-check";
import { publishVacancy } from "../../support/fixtures.js";
import { startTestServer } from "../../support/test-server.js";
import {
  countBookings,
  getVacancyStatus,
  RESPONSE_COMMANDS,
  SHIFT_HOURS,
  VACANCY_COMMANDS,
} from "./marketplace-model.js";
import { getVacancy, requestRespond, requestStatus, suppressAlerts } from "./support.js";

const server = await startTestServer();
await suppressAlerts(server);
after(() => server.stop());

const ORIGIN_MS = Date.parse("2027-01-12T00:00:00Z");
const LOCUM_COUNT = 3;
// The second shift overlaps both others; the first ends when the third starts.
const INITIAL_VACANCIES = [
  { startHour: 1, positions: 1 },
  { startHour: 5, positions: 2 },
  { startHour: 9, positions: 2 },
];
const COMMAND_WEIGHTS = {
  respond: 2,
  view: 2,
  accept: 16,
  decline: 1,
  release: 3,
  withdraw: 2,
  confirm: 4,
  postpone: 2,
  cutRate: 2,
  setPositions: 3,
  close: 1,
  advanceClock: 1,
};

const commandArbitrary = fc.record({
  name: fc.constantFrom(
    ...Object.entries(COMMAND_WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name)),
  ),
  vacancyIndex: fc.nat(INITIAL_VACANCIES.length - 1),
  locumIndex: fc.nat(LOCUM_COUNT - 1),
  positions: fc.integer({ min: 1, max: 2 }),
});

const toInstant = (hour) => new Date(ORIGIN_MS + hour * HOUR_MS).toISOString();

function getPeriod({ startHour }) {
  return { startAt: toInstant(startHour), endAt: toInstant(startHour + SHIFT_HOURS) };
}

function requestEdit(vacancy, changes) {
  return vacancy.client.api.request("PATCH", `/vacancies/${vacancy.id}`, changes);
}

const REQUESTS = {
  respond: ({ locum, vacancy }) => requestRespond(locum, vacancy),
  postpone: ({ vacancy }) =>
    requestEdit(vacancy, getPeriod({ startHour: vacancy.startHour + SHIFT_HOURS })),
  cutRate: ({ vacancy }) => requestEdit(vacancy, { ratePerHour: vacancy.rate - 1 }),
  setPositions: ({ vacancy, positions }) => requestEdit(vacancy, { positions }),
  close: ({ vacancy }) => requestEdit(vacancy, { status: "closed" }),
  view: ({ vacancy, response }) => requestStatus(vacancy.client, response, "viewed"),
  accept: ({ vacancy, response }) => requestStatus(vacancy.client, response, "accepted"),
  decline: ({ vacancy, response }) => requestStatus(vacancy.client, response, "declined"),
  withdraw: ({ locum, response }) => requestStatus(locum, response, "withdrawn"),
  release: ({ vacancy, response }) =>
    vacancy.client.api.request("POST", `/responses/${response.id}/release`, { reason: "Off" }),
  async confirm({ locum, vacancy, response }) {
    const { version } = await getVacancy(locum, vacancy);
    return locum.api.request("POST", `/responses/${response.id}/confirm`, { version });
  },
};

async function createVacancy(initialValues) {
  const client = await server.createClient();
  const input = { ...getPeriod(initialValues), positions: initialValues.positions };
  const { id, ratePerHour } = await publishVacancy(client, input);
  return { ...initialValues, id, client, rate: ratePerHour, responses: new Map() };
}

async function createModel() {
  server.clock.setTime(toInstant(0));
  const locums = await Promise.all(Array.from({ length: LOCUM_COUNT }, () => server.createLocum()));
  const vacancies = await Promise.all(INITIAL_VACANCIES.map(createVacancy));
  return { hour: 0, locums, vacancies };
}

async function assertVacancyMatchesModel(model, vacancy) {
  const [actual, { items }] = await Promise.all([
    getVacancy(vacancy.client, vacancy),
    vacancy.client.api.get(`/vacancies/${vacancy.id}/responses`),
  ]);
  const getStatusById = (responses) => new Map([...responses].map((row) => [row.id, row.status]));
  assert.equal(actual.status, getVacancyStatus(model, vacancy));
  assert.equal(actual.positionsFilled, countBookings(vacancy));
  assert.deepEqual(getStatusById(items), getStatusById(vacancy.responses.values()));
}

/** Resolves with the HTTP status, which the server and the model agree on. */
async function runCommand(model, command) {
  const { name, vacancyIndex, locumIndex } = command;
  const vacancy = model.vacancies[vacancyIndex];
  const response = vacancy.responses.get(locumIndex);
  const target = { ...command, vacancy, response, locum: model.locums[locumIndex] };

  const result = await REQUESTS[name](target);
  const expectedStatus = (VACANCY_COMMANDS[name] ?? RESPONSE_COMMANDS[name])(model, target);
  assert.equal(result.status, expectedStatus, `${name} returned ${JSON.stringify(result.body)}`);
  if (result.status === 201) vacancy.responses.get(locumIndex).id = result.body.id;
  await assertVacancyMatchesModel(model, vacancy);
  return result.status;
}

/** A command on a response that does not exist yet becomes "respond". */
function resolveCommandName(model, { name, vacancyIndex, locumIndex }) {
  const hasResponse = model.vacancies[vacancyIndex].responses.has(locumIndex);
  return name in RESPONSE_COMMANDS && !hasResponse ? "respond" : name;
}

test("random moves, edits and closings by both sides match the model after every step", async () => {
  const outcomes = new Set();
  const commandsArbitrary = fc.noBias(fc.array(commandArbitrary, { minLength: 40, maxLength: 40 }));
  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    const model = await createModel();
    for (const command of commands) {
      const name = resolveCommandName(model, command);
      if (name === "advanceClock") {
        model.hour += SHIFT_HOURS - 2;
        server.clock.setTime(toInstant(model.hour));
      } else {
        outcomes.add(`${name} ${await runCommand(model, { ...command, name })}`);
      }
    }
  });

  await fc.assert(property, { seed: 4, numRuns: 6, endOnFailure: true });

  const requiredOutcomes = ["accept 200", "accept 409", "accept 422", "release 200", "close 200"];
  assert.deepEqual(
    requiredOutcomes.filter((outcome) => !outcomes.has(outcome)),
    [],
  );
});
