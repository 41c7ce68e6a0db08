import { pino } from "pino";

// Only these properties are logged: others, such as a pg error's `detail`, can hold row values.
function serializeError({ name, code, message, stack }) {
  return { name, code, message, stack };
}

export function createLogger({ level = "info", destination } = {}) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
