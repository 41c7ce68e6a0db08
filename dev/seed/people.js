// Made-up practices and people, at real towns' coordinates.

function buildPractice([practiceName, displayName, locationText, lat, lng]) {
  return { practiceName, displayName, location: { locationText, lat, lng } };
}

export const CLIENT_LOGIN = {
  ...buildPractice([
    "Huisartsenpost De Linde",
    "Marit Kuiper",
    "Maatweg 3, Amersfoort",
    52.17,
    5.37,
  ]),
  email: "client@example.test",
  roles: ["client"],
  phone: "033 000 00 01",
};

export const LOCUM_LOGIN = {
  email: "locum@example.test",
  roles: ["locum"],
  displayName: "Sanne Visser",
  bigNumber: "00000000101",
  phone: "06 00000001",
  homeText: "Utrecht",
  homeLat: 52.09,
  homeLng: 5.12,
};

export const DUAL_ROLE_LOGIN = {
  ...buildPractice([
    "Praktijk Oudegracht",
    "Daan de Groot",
    "Oudegracht 212, Utrecht",
    52.087,
    5.122,
  ]),
  email: "both@example.test",
  roles: ["locum", "client"],
  bigNumber: "00000000901",
  homeText: "Zeist",
  homeLat: 52.09,
  homeLng: 5.23,
};

// prettier-ignore
export const OTHER_PRACTICES = [
  ["Spoedpost Rijnoever", "Femke Smit", "Stadsplein 8, Nieuwegein", 52.029, 5.081],
  ["Huisartsenpost Heuvelrug", "Bram Mulder", "Slotlaan 140, Zeist", 52.087, 5.245],
  ["Gezondheidscentrum De Brink", "Noor Hendriks", "Het Rond 21, Houten", 52.034, 5.168],
  ["Huisartsenpost Gooiland", "Joris Dekker", "Larenseweg 55, Hilversum", 52.229, 5.186],
  ["Praktijk Het Groene Hart", "Lotte Brouwer", "Rijnstraat 64, Woerden", 52.086, 4.885],
  ["Spoedpost IJzicht", "Karim El Idrissi", "Meeuwenlaan 98, Amsterdam", 52.387, 4.916],
  ["Huisartsenpost Maaskade", "Eva van Dijk", "Maaskade 77, Rotterdam", 51.914, 4.495],
  ["Dokterspost Veluwezoom", "Ruben Peters", "Velperweg 30, Arnhem", 51.987, 5.926],
  ["Huisartsen Dommeldal", "Iris Verhoeven", "Kerkstraat 12, Eindhoven", 51.437, 5.478],
  ["Spoedpost Hanzestad", "Wouter Bos", "Burgemeester van Roijensingel 4, Zwolle", 52.508, 6.092],
  ["Dokterswacht Noorderlicht", "Anouk Postma", "Hereweg 120, Groningen", 53.203, 6.574],
].map(buildPractice);

export const OTHER_LOCUM_NAMES = [
  "Youssef Amrani",
  "Thijs Bakker",
  "Priya Ramdin",
  "Maaike van der Meer",
  "Emre Yıldız",
  "Fleur Jansen",
  "Pieter-Jan de Boer",
  "Chantal Martina",
  "Lars Vermeulen",
  "Hanna Kowalska",
  "Jeroen van Leeuwen",
  "Mei Lin Chen",
];
