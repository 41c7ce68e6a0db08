import helmet, { strictTransportSecurity, xContentTypeOptions } from "helmet";

function usesHttps({ publicUrl }) {
  return publicUrl.startsWith("https:");
}

/** For every answer. The API gets only these, as the rest govern how a browser renders a page. */
export function createCommonSecurityHeaders(settings) {
  return [xContentTypeOptions(), ...(usesHttps(settings) ? [strictTransportSecurity()] : [])];
}

export function createPageSecurityHeaders(settings) {
  return helmet({
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'"],
        // react-native-web injects its style sheets at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: usesHttps(settings) ? [] : null,
      },
    },
  });
}
