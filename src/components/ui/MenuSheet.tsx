import type { Tone } from "../../theme";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Row } from "./Row";
import { RowGroup } from "./RowGroup";
import { ScrollBody } from "./ScrollBody";
import { Sheet } from "./Sheet";
import type { TouchableProps } from "./Touchable";

export interface MenuItem extends Pick<TouchableProps, "label" | "onPress" | "write"> {
  icon: IconName;
  tone?: Tone;
  description?: string;
}

interface Props {
  title: string;
  /** False entries are left out. Create their writes in the screen, which outlives the sheet. */
  items: (MenuItem | false)[];
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: Props) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollBody>
        <RowGroup>
          {items.map(
            (item) =>
              item && (
                <Row
                  key={item.label}
                  title={item.label}
                  subtitle={item.description}
                  leading={<IconTile icon={item.icon} tone={item.tone} />}
                  write={item.write}
                  onPress={() => {
                    onClose();
                    item.onPress();
                  }}
                />
              ),
          )}
        </RowGroup>
      </ScrollBody>
    </Sheet>
  );
}
