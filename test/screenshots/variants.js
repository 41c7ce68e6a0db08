const PHONE = { width: 390, height: 844 };

export const VARIANTS = {
  light: { viewport: PHONE, colorScheme: "light", language: "en" },
  dark: { viewport: PHONE, colorScheme: "dark", language: "nl" },
  narrow: {
    viewport: { width: 320, height: 640 },
    colorScheme: "light",
    language: "nl",
    hasLongNames: true,
  },
  wide: { viewport: { width: 1280, height: 800 }, colorScheme: "light", language: "en" },
};

export const LONG_NAMES = {
  locum: { displayName: "Wilhelmina van Heemstra tot Oud-Beijerland-Schimmelpenninck" },
  client: {
    displayName: "Maximiliaan van den Boogaard-Oosterhuizen",
    practiceName: "Gezondheidscentrum en Huisartsenspoedpost Zuidoost-Kennemerland",
  },
};
