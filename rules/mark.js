/** The Aflos mark as SVG geometry: two half discs, one taking over from the other. */
export const MARK = {
  viewBox: "0 0 56 56",
  accentPath: "M26 0a23.5 23.5 0 0 0 0 47z",
  plainPath: "M30 9a23.5 23.5 0 0 1 0 47z",
};
