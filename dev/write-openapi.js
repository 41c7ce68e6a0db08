import { writeFile } from "node:fs/promises";
import { OPENAPI_FILE, serializeOpenApiDocument } from "./openapi-document.js";

await writeFile(OPENAPI_FILE, serializeOpenApiDocument());
