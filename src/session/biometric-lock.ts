import { meApi } from "../api/me.api";
import { type BiometricResult, getDevicePorts } from "../device/ports";
import { i18n } from "../i18n/i18n";
import { savePreferences, usePreferencesStore } from "../store/preferences.store";
import { useSessionStore } from "../store/session.store";
import { closeSession, openSavedSession } from "./session";

const BACKGROUND_LOCK_DELAY_MS = 5 * 60 * 1000;

function promptBiometrics(): Promise<BiometricResult> {
  return getDevicePorts().biometrics.promptUser({
    promptMessage: i18n.t("biometrics.prompt"),
    cancelLabel: i18n.t("common.cancel"),
  });
}

export function lockAfterBackground(backgroundDurationMs: number): void {
  const isProtected =
    useSessionStore.getState().status === "signedIn" &&
    usePreferencesStore.getState().isBiometricUnlockOn;
  // A negative duration means that the phone's clock was set back.
  if (isProtected && (backgroundDurationMs >= BACKGROUND_LOCK_DELAY_MS || backgroundDurationMs < 0))
    closeSession("locked");
}

/** A failed prompt leads to sign-in. The saved session stays locked, so it can be tried again. */
export async function unlockSession(): Promise<void> {
  if ((await promptBiometrics()) === "success") await openSavedSession();
  else if (useSessionStore.getState().status === "locked") closeSession("signedOut");
}

/** Turning it on needs a successful prompt, which proves that unlocking will work. */
export async function setBiometricUnlock(isOn: boolean): Promise<BiometricResult> {
  const result = isOn ? await promptBiometrics() : "success";
  if (result === "success") {
    await savePreferences({ isBiometricUnlockOn: isOn });
    // The phone enforces the setting. The server's copy only labels the list of devices.
    meApi.updateMe({ body: { biometricEnabled: isOn } }).catch(() => undefined);
  }
  return result;
}

export function closeBiometricOffer(): void {
  useSessionStore.setState({ isBiometricOfferOpen: false });
}
