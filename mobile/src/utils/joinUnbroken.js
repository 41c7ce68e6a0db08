/** Joins short `parts` such that a line can break only at `separator`. */
export function joinUnbroken(parts, separator) {
  return parts.map((part) => part.replaceAll(" ", "\u00a0")).join(separator);
}
