// SQLSTATE classes 08 (connection exception) and 57P (shutdown), and too_many_connections.
const CONNECTION_SQLSTATE = /^(08|57P|53300)/;
const SOCKET_ERROR_CODES = new Set(["ECONNREFUSED", "ECONNRESET", "EPIPE", "ETIMEDOUT"]);
// pg raises these without a code.
const DRIVER_MESSAGE = /^(Connection terminated|timeout exceeded when|Client has encountered)/;

export function isConnectionError({ code = "", message, syscall }) {
  return (
    CONNECTION_SQLSTATE.test(code) ||
    SOCKET_ERROR_CODES.has(code) ||
    syscall === "connect" ||
    DRIVER_MESSAGE.test(message)
  );
}
