import { findPostcodeArea, listAddressesByPostcode } from "./address-queries.js";
import { createAddressCandidate } from "./candidates.js";
import { listStreetSplits } from "./parse-query.js";
import { PENALTIES } from "./penalties.js";
import { toSearchKey } from "./search-key.js";

const PARTIAL_POSTCODE = /^[1-9](?:\d{1,3}|\d{3} ?[a-z])$/i;
const POSTCODE_AREA = /^[1-9]\d{3}$/;
const [EMPTY_SPLIT] = listStreetSplits("");

function agreesWithSplit(address, { streetText, townMatches }) {
  const isInTown = townMatches?.some(({ town }) => town.id === address.townId) ?? true;
  const streetKey = toSearchKey(streetText);
  // A street and postcode that agree outweigh the town, which may be a district or municipality.
  return streetKey ? toSearchKey(address.streetName).includes(streetKey) : isInTown;
}

/** Returns the addresses at `postcode` that agree with one of `splits`, the rest of the query. */
export async function matchPostcode(db, postcode, splits) {
  const streetSplits = splits.flatMap(({ addressText, townMatches }) =>
    listStreetSplits(addressText).map((split) => ({ ...split, townMatches })),
  );
  const houseNumbers = [...new Set(streetSplits.map((split) => split.houseNumber))];
  const addresses = await listAddressesByPostcode(db, { postcode, houseNumbers });

  return streetSplits.flatMap((split) =>
    addresses
      .filter((address) => address.houseNumber === split.houseNumber)
      .filter((address) => agreesWithSplit(address, split))
      .map((address) => {
        const isFullName = toSearchKey(split.streetText) === toSearchKey(address.streetName);
        const streetPenalty = isFullName ? PENALTIES.street.fullName : PENALTIES.street.prefix;
        const townPenalty = split.townMatches ? 0 : PENALTIES.missingTown;
        return createAddressCandidate(address, split, streetPenalty + townPenalty);
      }),
  );
}

/** Returns the streets whose postcode starts with `postcode`, without a house number. */
export async function listPostcodeStreets(db, postcode, penalty) {
  const addresses = await listAddressesByPostcode(db, { postcode, houseNumbers: [null] });
  return addresses.map((address) => createAddressCandidate(address, EMPTY_SPLIT, penalty));
}

async function matchPostcodeArea(db, { addressText: digits, townMatches }) {
  const area = await findPostcodeArea(db, digits);
  if (!area || !agreesWithSplit(area, { streetText: "", townMatches })) return [];
  const { townLabel, townPopulation, lat, lng, province } = area;
  const text = `${digits}, ${townLabel}`;
  const place = { text, lat, lng, approximate: true, postcode: null, province };
  return [{ id: `postcode area ${digits}`, penalty: 0, weight: townPopulation, place }];
}

/** Matches "35" up to "3584 C", and the four digits of an area with or without its town. */
export async function matchPartialPostcode(db, text, splits) {
  const areaSplit = splits.find(({ addressText }) => POSTCODE_AREA.test(addressText));
  const areas = areaSplit ? await matchPostcodeArea(db, areaSplit) : [];
  if (!PARTIAL_POSTCODE.test(text)) return areas;

  const prefix = text.replace(" ", "").toUpperCase();
  return [...areas, ...(await listPostcodeStreets(db, prefix, PENALTIES.street.prefix))];
}
