import assert from "node:assert/strict";
import { errorSchema } from "@aflos/rules/schemas/common";
import { z } from "zod";
import { API_ROUTES } from "../../server/src/api-routes.js";

function findRoute(method, path) {
  const [pathname] = path.split("?");
  return API_ROUTES.find(
    (route) =>
      route.method === method.toLowerCase() &&
      new RegExp(`^${route.path.replace(/:\w+/g, "[^/]+")}$`).test(pathname),
  );
}

function assertDeclaredShape(method, path, { status, body }) {
  if (status === 204) return;
  const schema = status >= 400 ? errorSchema : findRoute(method, path).response;
  const { error } = schema.safeParse(body);
  if (error)
    assert.fail(`${method} ${path} (${status}) broke its schema:\n${z.prettifyError(error)}`);
}

/**
 * An HTTP client that checks every answer against its route's declared schema.
 * `request` resolves with `{ status, headers, body }` for any status; `get`, `post`, `put`,
 * `patch` and `delete` require success and resolve with the body.
 */
export function createApiClient(baseUrl, token) {
  async function request(method, path, body, headers = {}) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "Content-Type": "application/json" }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const isJson = response.headers.get("Content-Type")?.includes("json");
    const result = {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : await response.text(),
    };
    assertDeclaredShape(method, path, result);
    return result;
  }

  const createSuccessfulCall = (method) => async (path, body, headers) => {
    const result = await request(method, path, body, headers);
    const description = `${method} ${path} returned ${result.status} ${JSON.stringify(result.body)}`;
    assert.ok(result.status < 300, description);
    return result.body;
  };

  return {
    request,
    get: createSuccessfulCall("GET"),
    post: createSuccessfulCall("POST"),
    put: createSuccessfulCall("PUT"),
    patch: createSuccessfulCall("PATCH"),
    delete: createSuccessfulCall("DELETE"),
  };
}
