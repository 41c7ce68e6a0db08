/**
 * Returns list rows: `{ id, section, count }` before each run of `{ id, item }` rows that share
 * a section. `count` is undefined for the last section while `hasMoreItems`.
 */
export function insertSectionRows(items, getSection, { hasMoreItems = false } = {}) {
  const rows = [];
  let sectionRow;
  for (const item of items) {
    const section = getSection(item);
    if (section !== sectionRow?.section) {
      sectionRow = { id: `section-${item.id}`, section, count: 0 };
      rows.push(sectionRow);
    }
    sectionRow.count += 1;
    rows.push({ id: item.id, item });
  }
  if (sectionRow && hasMoreItems) sectionRow.count = undefined;
  return rows;
}

export function getRowType(row) {
  return row.item ? "item" : "section";
}
