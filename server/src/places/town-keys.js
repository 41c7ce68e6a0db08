import { listIndexKeys, splitIntoWords } from "./search-key.js";

const ARTICLES = new Set(["s", "t", "de", "den", "het"]);

/** Returns the town_keys rows of a town. "'t Harde" is also found as "Harde" and "Het Harde". */
export function listTownKeys({ id, name, otherNames = [] }) {
  const words = splitIntoWords(name);
  const [firstWord, ...laterWords] = words;
  const otherSpellings = otherNames.map(splitIntoWords);
  if (ARTICLES.has(firstWord)) otherSpellings.push(laterWords);
  if (firstWord === "t") otherSpellings.push(["het", ...laterWords]);

  const ownKeys = listIndexKeys(words);
  const keys = new Set([...ownKeys, ...otherSpellings.flatMap(listIndexKeys)]);
  return [...keys].map((key) => ({ key, townId: id, isOwnName: ownKeys.includes(key) }));
}
