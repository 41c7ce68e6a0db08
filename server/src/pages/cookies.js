/** Returns the `name` and Express `options` of the pages' cookie for `purpose`. */
export function describeCookie({ publicUrl }, purpose) {
  const secure = publicUrl.startsWith("https:");
  return {
    // The prefix stops other subdomains from setting the cookie; browsers allow it only on HTTPS.
    name: `${secure ? "__Host-" : ""}aflos.${purpose}`,
    options: { httpOnly: true, sameSite: "lax", path: "/", secure },
  };
}
