import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { WrapRow } from "../ui/WrapRow";
import type { Arrangement } from "./useArrangement";

interface Props {
  arrangement: Arrangement;
  canUndo: boolean;
  onUndo: () => void;
}

export function SeatingToolbar({ arrangement: { aiLayout, randomFill }, canUndo, onUndo }: Props) {
  const { t } = useTranslation();
  return (
    <WrapRow>
      <Button isCompact icon="sparkles" label={t("seating.aiLayout")} {...aiLayout} />
      <View style={styles.secondaryButtons}>
        <Button
          isCompact
          variant="secondary"
          icon="shuffle"
          label={t("seating.randomFill")}
          style={styles.randomFill}
          {...randomFill}
        />
        <IconButton
          variant="outlined"
          icon="arrow-undo-outline"
          label={t("seating.undo")}
          disabled={!canUndo}
          onPress={onUndo}
        />
      </View>
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  secondaryButtons: { flexDirection: "row", gap: spacing.small },
  randomFill: { flexGrow: 1, flexShrink: 1 },
});
