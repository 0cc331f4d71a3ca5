import type { AiPayload } from "@waymark/contract/ai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors, spacing } from "../../theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { SentPayloadSheet } from "./SentPayloadSheet";

/** Says what the AI service received, and opens the exact payload. */
export function SentPayloadNote({ payload }: { payload: AiPayload }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const summary =
    "students" in payload
      ? t("ai.sentForClass")
      : t("ai.sentForStudent", { count: Object.keys(payload.scores).length });
  return (
    <>
      <Touchable
        label={`${summary} ${t("ai.seeSent")}`}
        onPress={() => setIsOpen(true)}
        style={styles.note}
      >
        <Icon name="shield-checkmark-outline" size={17} />
        <AppText variant="caption">
          {summary}{" "}
          <AppText variant="label" color={colors.primary}>
            {t("ai.seeSent")}
          </AppText>
        </AppText>
      </Touchable>
      {isOpen && <SentPayloadSheet payload={payload} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: spacing.small,
  },
});
