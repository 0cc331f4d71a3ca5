import { type CareerPreferences, RATINGS } from "@waymark/contract/careers";
import type { InterestArea } from "@waymark/contract/results";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing, tones } from "../../theme";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Touchable } from "../ui/Touchable";

interface Props {
  control: Control<CareerPreferences>;
  area: InterestArea;
}

/** A five-point scale for one interest area. */
export function RatingField({ control, area }: Props) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: `ratings.${area}` });
  const areaName = t(`traits.interests.${area}.name`);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="strong">{areaName}</AppText>
        <AppText variant="label" color={tones.success.color}>
          {t(`careers.tune.ratings.level${field.value}`)}
        </AppText>
      </View>
      <AppText variant="caption">{t(`traits.interests.${area}.meaning`)}</AppText>
      <View role="radiogroup" aria-label={areaName} style={styles.scale}>
        {RATINGS.map((rating) => {
          const isSelected = rating === field.value;
          return (
            <Touchable
              key={rating}
              role="radio"
              aria-checked={isSelected}
              label={`${rating}, ${t(`careers.tune.ratings.level${rating}`)}`}
              onPress={() => field.onChange(rating)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <AppText variant="button" color={isSelected ? colors.onBar : colors.text}>
                {rating}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.small,
  },
  scale: { flexDirection: "row", gap: spacing.small, marginTop: spacing.tiny },
  option: {
    flex: 1,
    alignItems: "center",
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  selected: { backgroundColor: tones.success.color, borderColor: tones.success.color },
});
