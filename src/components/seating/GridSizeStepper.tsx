import type { Grid } from "@waymark/contract/seating-layout";
import { MAX_GRID_SIZE } from "@waymark/contract/seating-rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes } from "../../theme";
import { AppText } from "../ui/AppText";
import { Stepper } from "../ui/Stepper";

interface Props {
  dimension: keyof Grid;
  grid: Grid;
  onChange: (grid: Grid) => void;
}

export function GridSizeStepper({ dimension, grid, onChange }: Props) {
  const { t } = useTranslation();
  const size = grid[dimension];
  return (
    <View style={styles.row}>
      <AppText variant="strong">{t(`seating.grid.${dimension}.label`)}</AppText>
      <Stepper
        decrement={{
          label: t(`seating.grid.${dimension}.decrement`),
          disabled: size === 1,
          onPress: () => onChange({ ...grid, [dimension]: size - 1 }),
        }}
        increment={{
          label: t(`seating.grid.${dimension}.increment`),
          disabled: size === MAX_GRID_SIZE,
          onPress: () => onChange({ ...grid, [dimension]: size + 1 }),
        }}
      >
        <AppText variant="figure" aria-live="polite" style={styles.size}>
          {size}
        </AppText>
      </Stepper>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  size: { minWidth: sizes.touchTarget, textAlign: "center" },
});
