import { Children, isValidElement } from "react";
import { View, type ViewProps } from "react-native";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { CardCell } from "./CardCell";

interface Props extends ViewProps {
  /** Shown when there are no rows. Without it an empty group renders nothing. */
  emptyText?: string;
}

/** A card of a few rows. A list that can grow long belongs in `ListScreen`. */
export function RowGroup({ emptyText, children, ...viewProps }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return emptyText ? (
      <Card>
        <AppText variant="caption">{emptyText}</AppText>
      </Card>
    ) : null;
  }
  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <CardCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardCell>
      ))}
    </View>
  );
}
