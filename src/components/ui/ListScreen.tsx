import { RowList, type RowListProps } from "./RowList";
import { Screen, type ScreenProps } from "./Screen";

export function ListScreen<Item>({
  title,
  subtitle,
  isHome,
  action,
  subheader,
  footer,
  ...list
}: ScreenProps & RowListProps<Item>) {
  return (
    <Screen
      read={list.read}
      title={title}
      subtitle={subtitle}
      isHome={isHome}
      action={action}
      subheader={subheader}
      footer={footer}
    >
      <RowList {...list} />
    </Screen>
  );
}
