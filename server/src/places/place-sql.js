const NAMESAKES_SQL = `
  SELECT FROM towns AS namesakes
  WHERE namesakes.name = towns.name AND namesakes.id <> towns.id
    AND (towns.is_district OR NOT namesakes.is_district)`;

/** The name of `towns`, qualified where it has namesakes: "Hengelo (Gelderland)", "Nes (Ameland)". */
export const TOWN_LABEL_SQL = `towns.name || coalesce(' (' || CASE
  WHEN NOT EXISTS (${NAMESAKES_SQL}) THEN NULL
  WHEN towns.municipality <> towns.name
    AND EXISTS (${NAMESAKES_SQL} AND namesakes.province IS NOT DISTINCT FROM towns.province)
    THEN towns.municipality
  ELSE towns.province
END || ')', '')`;

/** Sorts after every character of a key or postcode, so it closes the index range of a prefix. */
export const PREFIX_END = "~";
