import {
  MAX_DAILY_HOURS,
  parseHours,
  type ScreenTimeCategory,
  sumHours,
  type SurveyAnswerInput,
  type SurveyAnswerValues,
} from "@waymark/contract/screen-time";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, useWindowDimensions, View } from "react-native";

import { colors, sizes, spacing, tones, typography } from "../../theme";
import { announceText } from "../../utils/announce";
import { formatNumber } from "../../utils/format";
import { AppText } from "../ui/AppText";
import { Footnote } from "../ui/Footnote";
import { IconTile } from "../ui/IconTile";
import { Stepper } from "../ui/Stepper";
import { CATEGORY_STYLES, formatHours } from "./survey-text";

const STEP_HOURS = 0.5;
const MAX_FONT_SCALE = 2;

/** Below this width, scaled with the text size, the stepper moves under the label. */
const MIN_LABEL_WIDTH = 80;

/** A narrower window needs the icon's width for the label. */
const MIN_WINDOW_WIDTH_FOR_ICON = 360;

interface Props {
  control: Control<SurveyAnswerInput, unknown, SurveyAnswerValues>;
  category: ScreenTimeCategory;
}

export function HoursField({ control, category }: Props) {
  const { t } = useTranslation();
  const dimensions = useWindowDimensions();
  const fontScale = Math.min(dimensions.fontScale, MAX_FONT_SCALE);
  const hasIcon = dimensions.width >= MIN_WINDOW_WIDTH_FOR_ICON * fontScale;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: `hoursByCategory.${category}` });
  const label = t(`surveys.categories.${category}`);

  function stepHours(delta: number): void {
    const steppedHours = sumHours([parseHours(value) || 0, delta]);
    const hours = Math.min(Math.max(steppedHours, 0), MAX_DAILY_HOURS);
    onChange(formatNumber(hours));
    announceText(formatHours(hours));
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          {hasIcon && <IconTile {...CATEGORY_STYLES[category]} />}
          <AppText variant="strong">{label}</AppText>
        </View>
        <Stepper
          decrement={{
            label: t("surveys.decrement", { category: label }),
            onPress: () => stepHours(-STEP_HOURS),
          }}
          increment={{
            label: t("surveys.increment", { category: label }),
            onPress: () => stepHours(STEP_HOURS),
          }}
        >
          <TextInput
            ref={ref}
            aria-label={t("surveys.hoursLabel", { category: label })}
            value={String(value)}
            onChangeText={onChange}
            onBlur={onBlur}
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            placeholder="0"
            placeholderTextColor={colors.mutedText}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.input, { width: sizes.touchTarget * fontScale }]}
          />
          <AppText aria-hidden variant="strong">
            {t("surveys.hourUnit")}
          </AppText>
        </Stepper>
      </View>
      {error?.message ? (
        <View role="alert" aria-live="polite">
          <Footnote icon="alert-circle" color={tones.danger.color} text={error.message} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small, paddingVertical: spacing.medium },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: spacing.small,
  },
  label: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: spacing.medium },
  input: {
    minHeight: sizes.touchTarget,
    padding: 0,
    borderBottomWidth: 1,
    borderColor: colors.fieldBorder,
    fontFamily: typography.strong.fontFamily,
    fontSize: typography.strong.fontSize,
    color: colors.text,
    textAlign: "center",
  },
});
