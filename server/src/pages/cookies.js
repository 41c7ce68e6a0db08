import cookieParser from "cookie-parser";

// cookie-parser decodes a value that starts with "j:" as JSON; the pages set only strings.
function removeJsonCookies(request, _response, next) {
  const entries = Object.entries(request.cookies);
  request.cookies = Object.fromEntries(entries.filter(([, value]) => typeof value === "string"));
  next();
}

export const parseCookies = [cookieParser(), removeJsonCookies];

/** Returns the `name` and Express `options` of the pages' cookie for `purpose`. */
export function describeCookie({ publicUrl }, purpose) {
  const secure = publicUrl.startsWith("https:");
  return {
    // The prefix stops other subdomains from setting the cookie; browsers allow it only on HTTPS.
    name: `${secure ? "__Host-" : ""}aflos.${purpose}`,
    options: { httpOnly: true, sameSite: "lax", path: "/", secure },
  };
}
