/** Delays the requests whose URL satisfies `isHeld`, until the resolved function is called. */
export async function holdRequests(page, isHeld) {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(isHeld, async (route) => {
    await released;
    await route.continue();
  });
  return releaseRequests;
}
