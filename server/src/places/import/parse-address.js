const NETHERLANDS_BOUNDS = { south: 50.7, north: 53.7, west: 3.2, east: 7.3 };

function parseCoordinate(text) {
  return /^-?\d+([.,]\d+)?$/.test(text) ? Number(text.replace(",", ".")) : null;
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
  const houseNumberText = readField("houseNumber");
  const address = {
    street: readField("street"),
    houseNumber: /^\d{1,5}$/.test(houseNumberText) ? Number(houseNumberText) : null,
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
