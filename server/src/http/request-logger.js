/** Logs the route pattern and never the URL, which can hold a calendar token or a typed address. */
export function createRequestLogger({ logger }) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on("finish", () => {
      const entry = {
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
        userId: request.caller?.id,
      };
      logger.info(entry, "request");
    });
    next();
  };
}
