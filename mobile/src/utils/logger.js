import { consoleTransport, logger as logs } from "react-native-logs";

export const logger = logs.createLogger({
  severity: "warn",
  transport: consoleTransport,
  transportOptions: { consoleFunc: (message) => console.error(message) },
});
