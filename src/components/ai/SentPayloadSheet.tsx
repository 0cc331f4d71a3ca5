import type { AiPayload } from "@waymark/contract/ai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Footnote } from "../ui/Footnote";
import { ScrollBody } from "../ui/ScrollBody";
import { Sheet } from "../ui/Sheet";

/** One block per student: iOS draws a text view as one layer, and a class is too tall for that. */
function splitPayloadText(payload: AiPayload): string[] {
  return JSON.stringify(payload, null, 2).split(/\n(?= +\{)/);
}

interface Props {
  payload: AiPayload;
  onClose: () => void;
}

export function SentPayloadSheet({ payload, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("ai.sentTitle")} onClose={onClose}>
      <ScrollBody>
        <Footnote icon="shield-checkmark-outline" text={t("ai.sentText")} />
        <Card style={styles.payload}>
          {splitPayloadText(payload).map((block) => (
            <AppText key={block} variant="note" selectable>
              {block}
            </AppText>
          ))}
        </Card>
      </ScrollBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({ payload: { gap: 0 } });
