// A candidate is a suggested `place` with its rank. Of those with one `id`, only the best is shown.
import { isCity } from "./match-towns.js";
import { PENALTIES } from "./penalties.js";

export function toTownPlace({ label, lat, lng, province }) {
  return { text: label, lat, lng, approximate: false, postcode: null, province };
}

/** Whether the rest of the text is surely an address, and not the rest of an unknown name. */
function isAddressInTown({ addressText, townPosition, isDelimited }, { town, isExact }) {
  if (!/\p{L}{2}|\d{4}/u.test(addressText)) return false;
  if (isDelimited) return true;
  return isExact && (townPosition === "trailing" || /\d/.test(addressText) || isCity(town));
}

function createTownCandidate(split, townMatch) {
  const { town, penalty, weight } = townMatch;
  const candidate = { id: `town ${town.id}`, penalty, weight, place: toTownPlace(town) };
  if (!split.addressText) return candidate;
  if (!isAddressInTown(split, townMatch)) return [];

  const addressText = split.addressText.replace(/^(?:ij|\p{Ll})/u, (start) => start.toUpperCase());
  return {
    id: `address in town ${town.id}`,
    penalty: penalty + PENALTIES.unknownStreet,
    weight,
    place: { ...candidate.place, text: `${addressText}, ${town.label}`, approximate: true },
  };
}

/** The matched towns themselves, or the typed address at each town's point. */
export function listTownCandidates(split) {
  return split.townMatches.flatMap((townMatch) => createTownCandidate(split, townMatch));
}

/** `address` is a row of the address queries; `split` is the street split that found it. */
export function createAddressCandidate(address, split, penalty) {
  const isUnknownNumber = split.houseNumber !== null && !address.hasHouseNumber;
  const streetAndNumber = `${address.streetName} ${split.numberText}`.trim();
  const addressParts = [...split.partsBefore, streetAndNumber, ...split.partsAfter];
  const numberPenalty = isUnknownNumber ? PENALTIES.unknownHouseNumber : 0;
  return {
    id: `street ${address.streetId}`,
    penalty: penalty + numberPenalty + (addressParts.length - 1) * PENALTIES.unmatchedPart,
    weight: address.townPopulation,
    place: {
      text: [...addressParts, address.townLabel].join(", "),
      lat: address.lat,
      lng: address.lng,
      approximate: isUnknownNumber,
      postcode: address.postcode?.replace(/^\d{4}/, "$& ") ?? null,
      province: address.province,
    },
  };
}
