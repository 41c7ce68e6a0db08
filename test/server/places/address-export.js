import { importAddresses } from "../../../server/src/places/import/import-addresses.js";

export const HEADER =
  "straat;huisnummer;huisletter;huisnummertoevoeging;postcode;woonplaats;gemeente;provincie;lat;lon";

export function buildExport(rows, header = HEADER) {
  return [header, ...rows, ""].join("\n");
}

/** `content` is the export as text or bytes. */
export function importExport(server, content, options) {
  return importAddresses(server, { input: [Buffer.from(content)], ...options });
}

export async function fetchPlaces(user, query) {
  const { items } = await user.api.get(`/places?q=${encodeURIComponent(query)}`);
  return items;
}

export async function fetchPlaceTexts(user, query) {
  return (await fetchPlaces(user, query)).map((place) => place.text);
}
