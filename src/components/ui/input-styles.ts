import { StyleSheet } from "react-native";

import { colors, radii, sizes, spacing, tones, typography } from "../../theme";

/** The look shared by text inputs and by the buttons that stand in for one. */
export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: spacing.small,
    minHeight: sizes.control,
    paddingLeft: 14,
    paddingRight: spacing.tiny,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  compactBox: { minHeight: sizes.touchTarget + 2 },
  focusedBox: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalidBox: { borderColor: tones.danger.color, outlineColor: tones.danger.color },
  // No line height: on iOS it pushes a single line of input off centre.
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.small,
    paddingRight: spacing.small,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multilineText: { minHeight: 112, paddingVertical: spacing.medium, textAlignVertical: "top" },
});
