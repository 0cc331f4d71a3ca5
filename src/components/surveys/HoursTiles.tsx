import { type HoursByCategory, SCREEN_TIME_CATEGORIES } from "@waymark/contract/screen-time";
import { useTranslation } from "react-i18next";

import { FigureTile } from "../ui/FigureTile";
import { WrapRow } from "../ui/WrapRow";
import { CATEGORY_STYLES, formatHours } from "./survey-text";

/** Two tiles to a line on a phone, and four on a tablet. */
const TILE_WIDTH = 120;

export function HoursTiles({ hoursByCategory }: { hoursByCategory: HoursByCategory }) {
  const { t } = useTranslation();
  return (
    <WrapRow minChildWidth={TILE_WIDTH}>
      {SCREEN_TIME_CATEGORIES.map((category) => (
        <FigureTile
          key={category}
          value={formatHours(hoursByCategory[category])}
          label={t(`surveys.categories.${category}`)}
          tone={CATEGORY_STYLES[category].tone}
        />
      ))}
    </WrapRow>
  );
}
