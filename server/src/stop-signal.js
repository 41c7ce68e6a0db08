export function waitForStopSignal() {
  return new Promise((resolve) => {
    // The listeners stay attached because npm forwards a terminal's SIGINT a second time.
    process.on("SIGINT", resolve);
    process.on("SIGTERM", resolve);
  });
}
