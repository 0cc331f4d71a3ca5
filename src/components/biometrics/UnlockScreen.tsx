import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { unlockSession } from "../../session/biometric-lock";
import { closeSession } from "../../session/session";
import { WelcomeFrame } from "../auth/WelcomeFrame";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";

export function UnlockScreen() {
  const { t } = useTranslation();
  useEffect(() => void unlockSession(), []);
  return (
    <WelcomeFrame title={t("biometrics.welcomeBack")}>
      <EmptyState
        tone="primary"
        icon="finger-print"
        title={t("biometrics.lockedTitle")}
        text={t("biometrics.lockedText")}
      />
      <Button label={t("biometrics.unlock")} onPress={unlockSession} />
      <Button
        variant="secondary"
        label={t("biometrics.useCode")}
        onPress={() => closeSession("signedOut")}
      />
    </WelcomeFrame>
  );
}
