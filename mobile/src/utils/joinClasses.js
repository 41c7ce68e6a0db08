/** Joins class names, skipping falsy ones. */
export function joinClasses(...classNames) {
  return classNames.filter(Boolean).join(" ");
}
