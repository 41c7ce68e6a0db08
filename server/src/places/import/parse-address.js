const NETHERLANDS_BOUNDS = { south: 50.7, north: 53.7, west: 3.2, east: 7.3 };

function parseCoordinate(text) {
  const degrees = Number(text.replace(",", "."));
  return text && Number.isFinite(degrees) ? degrees : null;
}

/** Also takes a spreadsheet's "1.119" and "12.0", which are unambiguous for a whole number. */
function parseHouseNumber(text) {
  const match = /^(\d{1,5}|\d{1,2}[.,\s]\d{3})(?:[.,]00?)?$/.exec(text);
  return match && Number(match[1].replace(/\D/, ""));
}

function isInNetherlands({ lat, lng }) {
  const { south, north, west, east } = NETHERLANDS_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

function findSkipCause(address) {
  if (!address.street) return "no street";
  if (!address.town) return "no town";
  if (address.houseNumber === null) return "missing or invalid house number";
  if (address.postcode && !/^[1-9]\d{3}[A-Z]{2}$/.test(address.postcode)) return "invalid postcode";
  if (address.lat === null || address.lng === null) return "missing or invalid coordinates";
  if (!isInNetherlands(address)) return "coordinates outside the Netherlands";
  return null;
}

/** Returns `{ address }`, or `{ skipCause }` for an unusable row. A postcode is optional. */
export function parseAddress(fields, { columnCount, columnIndexes }) {
  if (fields.length < columnCount || fields.slice(columnCount).some(Boolean)) {
    return { skipCause: "wrong number of fields" };
  }
  const readField = (name) => fields[columnIndexes[name]].trim();
  const address = {
    street: readField("street"),
    houseNumber: parseHouseNumber(readField("houseNumber")),
    postcode: readField("postcode").replace(/\s/g, "").toUpperCase() || null,
    town: readField("town"),
    municipality: readField("municipality"),
    province: readField("province"),
    lat: parseCoordinate(readField("lat")),
    lng: parseCoordinate(readField("lng")),
  };
  const skipCause = findSkipCause(address);
  return skipCause ? { skipCause } : { address };
}
