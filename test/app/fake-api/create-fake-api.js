import { translator } from "@/services/translator";
import { accountRoutes } from "./accounts.js";
import { messageRoutes } from "./messages.js";
import { notificationRoutes } from "./notifications.js";
import { placeRoutes } from "./places.js";
import { postingRoutes } from "./postings.js";
import { buildAccount, buildPreferences, getAccessToken, Refusal } from "./records.js";
import { responseRoutes } from "./responses.js";
import { searchRoutes } from "./search.js";

// A route is `{ route: "GET /path/:id", matchesQuery?, isPublic?, response?, handle }`.
// `response` is the schema that the real server declares for it; without one the answer is a 204.
const ROUTES = [
  ...searchRoutes,
  ...postingRoutes,
  ...responseRoutes,
  ...messageRoutes,
  ...placeRoutes,
  ...notificationRoutes,
  ...accountRoutes,
];

const ERROR_CODES = { 401: "not_signed_in", 409: "vacancy_unavailable", 500: "internal_error" };

function matchRoute(route, { method, path }) {
  return new RegExp(`^${route.replace(/:(\w+)/g, "(?<$1>\\d+)")}$`).exec(`${method} ${path}`);
}

function createErrorResult({ status, code = ERROR_CODES[status], fields }) {
  const message = translator.t(`errors.${code}`);
  return { status, json: JSON.stringify({ error: code, message, fields }) };
}

async function runRoute(state, request) {
  const { route, isPublic, response, handle } =
    ROUTES.find(
      (candidate) =>
        matchRoute(candidate.route, request) && (candidate.matchesQuery?.(request.query) ?? true),
    ) ?? {};
  if (!route) throw new Error("The fake API has no such route");

  const user = state.accounts.find(
    (account) => request.headers.Authorization === `Bearer ${getAccessToken(account)}`,
  );
  if (!user && !isPublic) throw new Refusal(401);

  const body = await handle({ ...request, params: matchRoute(route, request).groups, state, user });
  return response ? { status: 200, json: JSON.stringify(response.parse(body)) } : { status: 204 };
}

/** An in-memory fake of the API. Handlers read and change `state`, which `initialState` extends. */
export function createFakeApi(initialState) {
  const state = {
    accounts: [buildAccount()],
    preferences: buildPreferences(),
    vacancies: [],
    responses: [],
    ...initialState,
  };
  const requests = [];
  const handlerErrors = [];
  let failure = null;

  return {
    state,
    /** Missing routes and answers that broke their schema; any of these fails the test. */
    handlerErrors,
    listRequests: (route) => requests.filter((request) => matchRoute(route, request)),

    /** `outcome` is 401, 409, 500, "timeout" or "offline": for `route`, or else for every request. */
    failWith(outcome, route) {
      failure = { outcome, route };
    },
    clearFailure() {
      failure = null;
    },

    async handleRequest(request) {
      requests.push(request);
      if (failure && (!failure.route || matchRoute(failure.route, request))) {
        const { outcome } = failure;
        return typeof outcome === "number" ? createErrorResult({ status: outcome }) : outcome;
      }
      try {
        return await runRoute(state, request);
      } catch (error) {
        if (error instanceof Refusal) return createErrorResult(error);
        handlerErrors.push(`${request.method} ${request.path}: ${error.message}`);
        return createErrorResult({ status: 500 });
      }
    },
  };
}
