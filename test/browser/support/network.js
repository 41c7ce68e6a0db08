const networkByPage = new WeakMap();

export function isAppFile(url) {
  return url.pathname.startsWith("/app/");
}

/** Proxies the page's WebSockets, because Chromium's offline mode leaves open ones connected. */
export async function interceptWebSockets(page) {
  const network = { isOffline: false, sockets: [] };
  networkByPage.set(page, network);
  await page.routeWebSocket(/./, (socket) => {
    if (network.isOffline) socket.close();
    else network.sockets.push(socket, socket.connectToServer());
  });
}

/** Airplane mode. The app's own files still load, as on a phone, so `page.reload()` restarts it. */
export async function goOffline(page) {
  const network = networkByPage.get(page);
  network.isOffline = true;
  await page.route(isAppFile, async (route) => route.fulfill({ response: await route.fetch() }));
  await page.context().setOffline(true);
  await Promise.all(network.sockets.splice(0).map((socket) => socket.close()));
}

export async function goOnline(page) {
  networkByPage.get(page).isOffline = false;
  await page.context().setOffline(false);
}

/** Waits until the persisted query cache holds `text`; writes to it are throttled. */
export async function waitUntilCached(page, text) {
  await page.waitForFunction(
    (expected) => localStorage.getItem("aflos.queries")?.includes(expected),
    text,
  );
}
