const PHONE = { width: 390, height: 844 };

/** A scene is set up once per variant, and then captured in each of the variant's views. */
export const VARIANTS = [
  {
    language: "en",
    views: [
      { name: "light", viewport: PHONE, colorScheme: "light" },
      { name: "wide", viewport: { width: 1280, height: 800 }, colorScheme: "light" },
    ],
  },
  {
    language: "nl",
    hasLongNames: true,
    views: [
      { name: "narrow", viewport: { width: 320, height: 640 }, colorScheme: "light" },
      { name: "dark", viewport: PHONE, colorScheme: "dark" },
    ],
  },
];

export const LONG_NAMES = {
  locum: { displayName: "Wilhelmina van Heemstra tot Oud-Beijerland-Schimmelpenninck" },
  client: {
    displayName: "Maximiliaan van den Boogaard-Oosterhuizen",
    practiceName: "Gezondheidscentrum en Huisartsenspoedpost Zuidoost-Kennemerland",
  },
};
