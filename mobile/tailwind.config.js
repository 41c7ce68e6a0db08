const path = require("node:path");
const { COLORS } = require("@aflos/rules/colors");

function toKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function toVariables(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([name, hex]) => [`--color-${toKebabCase(name)}`, hex]),
  );
}

const colorNames = Object.keys(COLORS.light).map(toKebabCase);

module.exports = {
  content: [path.join(__dirname, "src/**/*.{js,jsx}")],
  presets: [require("nativewind/preset")],
  // No class uses dark:, as the variables below follow the system. "media" throws in Metro's web mode.
  darkMode: "class",
  // Each Figtree weight is a font family of its own, so font-bold selects a family.
  corePlugins: { fontWeight: false },
  // Otherwise every element in the browser gets some 50 unused variables.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    colors: {
      transparent: "transparent",
      scrim: "rgba(0, 0, 0, 0.55)",
      ...Object.fromEntries(colorNames.map((name) => [name, `var(--color-${name})`])),
    },
    extend: {
      // On phones NativeWind would make border-hairline set a width on all sides as well.
      borderWidth: { hairline: undefined },
      fontFamily: {
        normal: "Figtree_400Regular",
        semibold: "Figtree_600SemiBold",
        bold: "Figtree_700Bold",
      },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": toVariables(COLORS.light),
        "@media (prefers-color-scheme: dark)": { ":root": toVariables(COLORS.dark) },
      }),
  ],
};
