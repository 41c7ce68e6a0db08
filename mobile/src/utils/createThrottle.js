/** `request` runs `action` at once, or when `intervalMs` has passed since its last run. */
export function createThrottle(action, intervalMs) {
  let timer = null;
  let isRequested = false;

  function runIfRequested() {
    timer = isRequested ? setTimeout(runIfRequested, intervalMs) : null;
    if (isRequested) action();
    isRequested = false;
  }

  return {
    request() {
      isRequested = true;
      if (timer === null) runIfRequested();
    },
    cancel: () => clearTimeout(timer),
  };
}
