import helmet from "helmet";

export function createSecurityHeaders({ publicUrl }) {
  const usesHttps = publicUrl.startsWith("https:");
  return helmet({
    strictTransportSecurity: usesHttps,
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'"],
        // react-native-web injects its style sheets at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: usesHttps ? [] : null,
      },
    },
  });
}
