import { toSearchKey } from "./search-key.js";

/** `otherKeys` are the search keys of a province's abbreviations and other names. */
export const PROVINCES = [
  { name: "Drenthe", geoNamesCode: "01", otherKeys: ["dr"] },
  { name: "Flevoland", geoNamesCode: "16", otherKeys: ["fl"] },
  { name: "Friesland", geoNamesCode: "02", otherKeys: ["fr", "frl", "frijslan"] },
  { name: "Gelderland", geoNamesCode: "03", otherKeys: ["gld"] },
  { name: "Groningen", geoNamesCode: "04", otherKeys: ["gr", "gn"] },
  { name: "Limburg", geoNamesCode: "05", otherKeys: ["l", "lb"] },
  { name: "Noord-Brabant", geoNamesCode: "06", otherKeys: ["nb", "nbr", "brabant"] },
  { name: "Noord-Holland", geoNamesCode: "07", otherKeys: ["nh"] },
  { name: "Overijssel", geoNamesCode: "15", otherKeys: ["o", "ov"] },
  { name: "Utrecht", geoNamesCode: "09", otherKeys: ["u", "ut"] },
  { name: "Zeeland", geoNamesCode: "10", otherKeys: ["zl", "zld"] },
  { name: "Zuid-Holland", geoNamesCode: "11", otherKeys: ["zh"] },
];

/** Finds a province by its name, another name or an abbreviation, in any spelling. */
export function findProvince(text) {
  const key = toSearchKey(text);
  return PROVINCES.find(
    ({ name, otherKeys }) => key === toSearchKey(name) || otherKeys.includes(key),
  );
}
