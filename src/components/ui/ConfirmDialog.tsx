import { useTranslation } from "react-i18next";

import { answerConfirmation, useConfirmationStore } from "../../store/confirmation.store";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { ScrollBody } from "./ScrollBody";
import { Sheet } from "./Sheet";
import { WrapRow } from "./WrapRow";

/** Shows the question that `askConfirmation` is waiting on. */
export function ConfirmDialog() {
  const { t } = useTranslation();
  const pending = useConfirmationStore((state) => state.pending);
  if (!pending) return null;

  const { title, message, confirmLabel, cancelLabel = t("common.cancel"), isDestructive } = pending;
  return (
    <Sheet title={title} onClose={() => answerConfirmation(false)}>
      <ScrollBody>
        <AppText>{message}</AppText>
        <WrapRow>
          <Button
            variant="secondary"
            label={cancelLabel}
            onPress={() => answerConfirmation(false)}
          />
          <Button
            variant={isDestructive ? "danger" : "primary"}
            label={confirmLabel}
            onPress={() => answerConfirmation(true)}
          />
        </WrapRow>
      </ScrollBody>
    </Sheet>
  );
}
