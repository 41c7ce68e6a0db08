import path from "node:path";
import { fileURLToPath } from "node:url";
import compression from "compression";
import express from "express";

const DEFAULT_BUILD_DIRECTORY = fileURLToPath(new URL("../../../mobile/dist", import.meta.url));
// File names in these directories contain a content hash.
const IMMUTABLE_DIRECTORIES = ["_expo", "assets"];

export function createWebAppRouter(buildDirectory = DEFAULT_BUILD_DIRECTORY) {
  const router = express.Router();
  router.use(compression());
  for (const name of IMMUTABLE_DIRECTORIES) {
    const options = { immutable: true, maxAge: "1y", fallthrough: false };
    router.use(`/${name}`, express.static(path.join(buildDirectory, name), options));
  }
  router.use(express.static(buildDirectory));
  router.get("/*screen", (_request, response) => {
    response.sendFile("index.html", { root: buildDirectory });
  });
  return router;
}
