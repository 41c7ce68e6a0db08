import { errorSchema, idSchema } from "@aflos/rules/schemas/common";
import { OpenApiGeneratorV31, OpenAPIRegistry } from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import { API_ROUTES } from "../server/src/api-routes.js";
import { idempotencyHeaderSchema } from "../server/src/http/mount-routes.js";

export const OPENAPI_FILE = new URL("../docs/openapi.json", import.meta.url);

const ACCESS_DESCRIPTIONS = {
  public: "Needs no token.",
  user: "Needs a token.",
  locum: "Needs a token of an account with the locum role.",
  client: "Needs a token of an account with the client role.",
};

function getParamsSchema({ path, params }) {
  const names = Array.from(path.matchAll(/:(\w+)/g), ([, name]) => name);
  return params ?? z.object(Object.fromEntries(names.map((name) => [name, idSchema])));
}

// OpenAPI cannot express alternative sets of query parameters, so a union becomes one optional set.
function getQuerySchema({ query }) {
  if (!query?.options) return query;
  return z.object(Object.assign({}, ...query.options.map((option) => option.shape))).partial();
}

function describeBody({ body, acceptsForm }) {
  if (!body) return undefined;
  const content = { "application/json": { schema: body } };
  if (acceptsForm) content["application/x-www-form-urlencoded"] = { schema: body };
  return { content };
}

function describeSuccess({ response, status = 200, contentType = "application/json" }) {
  if (!response) return { 204: { description: "Success" } };
  return { [status]: { description: "Success", content: { [contentType]: { schema: response } } } };
}

function buildOpenApiDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "token", { type: "http", scheme: "bearer" });
  const errorContent = { "application/json": { schema: errorSchema.meta({ id: "Error" }) } };

  for (const route of API_ROUTES) {
    registry.registerPath({
      method: route.method,
      path: route.path.replace(/:(\w+)/g, "{$1}"),
      summary: route.summary,
      description: ACCESS_DESCRIPTIONS[route.access],
      security: route.access === "public" ? [] : [{ token: [] }],
      request: {
        params: getParamsSchema(route),
        query: getQuerySchema(route),
        headers: route.idempotent ? idempotencyHeaderSchema : undefined,
        body: describeBody(route),
      },
      responses: {
        ...describeSuccess(route),
        default: { description: "Error", content: errorContent },
      },
    });
  }

  const generator = new OpenApiGeneratorV31(registry.definitions);
  return generator.generateDocument({
    openapi: "3.1.0",
    info: { title: "Aflos API", version: "1.0.0" },
  });
}

export function serializeOpenApiDocument() {
  return `${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`;
}
