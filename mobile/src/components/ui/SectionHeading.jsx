import { Text } from "./Text";

/** "OPEN · 3" */
export function SectionHeading({ title, count, className }) {
  return (
    <Text role="heading" aria-level={2} variant="overline" className={className}>
      {count === undefined ? title : `${title} · ${count}`}
    </Text>
  );
}
