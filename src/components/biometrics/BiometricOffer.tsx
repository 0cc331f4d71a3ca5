import { useTranslation } from "react-i18next";

import { closeBiometricOffer, setBiometricUnlock } from "../../session/biometric-lock";
import { useSessionStore } from "../../store/session.store";
import { showToast } from "../../store/toast.store";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Footnote } from "../ui/Footnote";
import { ScrollBody } from "../ui/ScrollBody";
import { Sheet } from "../ui/Sheet";
import { WrapRow } from "../ui/WrapRow";

export function BiometricOffer() {
  const { t } = useTranslation();
  const isOpen = useSessionStore((state) => state.isBiometricOfferOpen);
  if (!isOpen) return null;

  async function acceptOffer(): Promise<void> {
    const result = await setBiometricUnlock(true);
    closeBiometricOffer();
    showToast(t(`biometrics.results.${result}`), result === "success" ? "success" : "danger");
  }

  return (
    <Sheet title={t("biometrics.offerTitle")} onClose={closeBiometricOffer}>
      <ScrollBody>
        <AppText>{t("biometrics.offerText")}</AppText>
        <Footnote icon="finger-print" text={t("biometrics.sharedPhoneWarning")} />
        <WrapRow>
          <Button
            variant="secondary"
            label={t("biometrics.notNow")}
            onPress={closeBiometricOffer}
          />
          <Button label={t("biometrics.turnOn")} onPress={acceptOffer} />
        </WrapRow>
      </ScrollBody>
    </Sheet>
  );
}
