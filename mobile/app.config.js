module.exports = {
  name: "Aflos",
  slug: "aflos",
  version: "1.0.0",
  scheme: "aflos",
  userInterfaceStyle: "automatic",
  web: { output: "single" },
  experiments: { baseUrl: "/app" },
};
