import { Children, Fragment } from "react";
import { Card } from "./Card";
import { Divider } from "./Divider";
import { SectionHeading } from "./SectionHeading";

/** A card of rows with hairlines between them. */
export function SettingsGroup({ title, children }) {
  return (
    <Card isPadded={false} className="px-4 py-1">
      {title ? <SectionHeading title={title} className="pt-3" /> : null}
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
