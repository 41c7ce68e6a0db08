import { randomUUID } from "node:crypto";

export const NEW_PASSWORD = "quiet harbour lantern";

export function readMailedCode(inbox, email) {
  return /^\d{6}$/m.exec(inbox.listMailsTo(email).at(-1).text)?.[0];
}

export function getWrongCode(code) {
  return code === "000000" ? "000001" : "000000";
}

export function buildSignUpFields(overrides) {
  const email = `newcomer-${randomUUID()}@example.test`;
  return {
    displayName: "Noor de Wit",
    roles: "locum",
    email,
    password: NEW_PASSWORD,
    ...overrides,
  };
}

/** A browser without scripts: it keeps cookies, follows redirects and submits the open form. */
export function createPageClient(baseUrl) {
  const cookies = new Map();
  let currentPage;

  async function load(path, body) {
    const response = await fetch(baseUrl + path, {
      method: body ? "POST" : "GET",
      headers: { Cookie: [...cookies.values()].join("; ") },
      redirect: "manual",
      body,
    });
    for (const [pair] of response.headers.getSetCookie().map((header) => header.split(";"))) {
      cookies.set(pair.split("=")[0], pair);
    }
    if (response.status === 303) return load(response.headers.get("Location"));
    currentPage = { path, status: response.status, html: await response.text() };
    return currentPage;
  }

  function submit(fields) {
    const [, csrfToken] = /name="csrfToken" value="(.*?)"/.exec(currentPage.html) ?? [];
    const entries = Object.entries({ csrfToken, ...fields }).flatMap(([name, value]) =>
      [value].flat().map((item) => [name, item]),
    );
    return load(currentPage.path, new URLSearchParams(entries));
  }

  return {
    open: (path) => load(path),
    submit,
    async openAndSubmit(path, fields) {
      await load(path);
      return submit(fields);
    },
  };
}

/** Removes what legitimately differs between two browsers' copies of a page. */
export function normalizePage({ status, html }, email) {
  return { status, html: html.replaceAll(email, "").replace(/name="csrfToken" value=".*?"/, "") };
}

export async function getSignInStatus(server, { email, password }) {
  return (await server.anonymousApi.request("POST", "/auth/sign-in", { email, password })).status;
}
