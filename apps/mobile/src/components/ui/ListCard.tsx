import { Children, Fragment, isValidElement, type ReactNode } from "react";

import { Card } from "./Card";
import { Divider } from "./Divider";

/** A card that draws a divider between its children, which are usually `ListRow`s. */
export function ListCard({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card variant="unpadded" className="px-4 py-1">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
