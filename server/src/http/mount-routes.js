import { promisify } from "node:util";
import { MAX_BODY_KILOBYTES, MAX_IDEMPOTENCY_KEY_LENGTH } from "@aflos/rules/limits";
import { createRequiredTextSchema, idSchema } from "@aflos/rules/schemas/common";
import express from "express";
import { z } from "zod";
import { admitCaller, findCaller, readTokenHash } from "../accounts/authenticate.js";
import { requireFound } from "./api-error.js";
import { parseInput } from "./parse-input.js";

const bodyOptions = { limit: MAX_BODY_KILOBYTES * 1000 };
// Any other body is read as JSON, so that a wrong Content-Type cannot silently drop fields.
const readJsonBody = promisify(express.json({ ...bodyOptions, type: () => true }));
const readFormBody = promisify(express.urlencoded(bodyOptions));

const noFieldsSchema = z.strictObject({});
const idParamsSchema = z.record(z.string(), idSchema);

export const idempotencyHeaderSchema = z.object({
  "idempotency-key": createRequiredTextSchema(MAX_IDEMPOTENCY_KEY_LENGTH).optional(),
});

async function readInput(route, request, response) {
  if (route.acceptsForm) await readFormBody(request, response);
  if (route.method !== "get") await readJsonBody(request, response);

  const headers = route.idempotent ? parseInput(idempotencyHeaderSchema, request.headers) : {};
  return {
    idempotencyKey: headers["idempotency-key"],
    params: requireFound((route.params ?? idParamsSchema).safeParse({ ...request.params }).data),
    query: parseInput(route.query ?? noFieldsSchema, request.query),
    body: parseInput(route.body ?? noFieldsSchema, request.body ?? {}),
  };
}

function sendResult(route, response, result) {
  if (!route.response) return response.status(204).end();
  response.status(route.status ?? 200).type(route.contentType ?? "application/json");
  response.send(typeof result === "string" ? result : JSON.stringify(result));
}

function createRouteHandler(context, route) {
  return async (request, response) => {
    response.set("Cache-Control", "no-store");
    const tokenHash = route.access === "public" ? undefined : readTokenHash(request);
    const admit = async (caller) => {
      request.caller = caller;
      await admitCaller(context, { caller, tokenHash, access: route.access });
      return caller;
    };
    const authenticate = async () => admit(await findCaller(context, tokenHash));
    if (tokenHash && !route.authenticatesInQuery) await authenticate();

    const input = await readInput(route, request, response).catch(async (error) => {
      // A 401 or 403 takes precedence over an input error on every route.
      if (route.authenticatesInQuery) await authenticate();
      throw error;
    });
    const { caller } = request;
    const call = { ...input, caller, tokenHash, admit, authenticate, request, response };
    sendResult(route, response, await route.handle(context, call));
  };
}

/**
 * Mounts route definitions, which also generate the OpenAPI document and the route-wide tests.
 *
 * - `method`, `path`, `summary`
 * - `access`: "public", "user" (any signed-in account), "locum" or "client"
 * - `params`, `query`, `body`: zod schemas; by default ids, no parameters and no fields
 * - `response`: zod schema of the answer, with `status` (200) and `contentType` (JSON);
 *   without it the answer is 204
 * - `idempotent`: reads the Idempotency-Key header; `acceptsForm`: also reads a form body
 * - `authenticatesInQuery`: saves a round trip on a hot route. `handle` receives no `caller` and
 *   must either embed selectCallerSql and pass its row to `admit`, or call `authenticate`
 * - `handle(context, call)`: returns the answer; a string is sent as already serialised
 */
export function mountRoutes(app, context, routes) {
  for (const route of routes) app[route.method](route.path, createRouteHandler(context, route));
}
