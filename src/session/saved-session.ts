import { type Session, sessionSchema } from "@waymark/contract/auth";

import { getDevicePorts } from "../device/ports";
import { savePreferences } from "../store/preferences.store";

const SECRET_NAME = "session";

/** Resolves to null when the secret is missing, unreadable or malformed. */
export function loadSavedSession(): Promise<Session | null> {
  return getDevicePorts()
    .secretStore.getSecret(SECRET_NAME)
    .then((json) => sessionSchema.parse(JSON.parse(json ?? "")))
    .catch(() => null);
}

/** If the secret store fails, the session lasts until the app closes. */
export async function saveSession(session: Session): Promise<void> {
  const hasSavedSession = await getDevicePorts()
    .secretStore.setSecret(SECRET_NAME, JSON.stringify(session))
    .then(
      () => true,
      () => false,
    );
  await savePreferences({ hasSavedSession });
}

export async function deleteSavedSession(): Promise<void> {
  await Promise.allSettled([
    savePreferences({ hasSavedSession: false, isBiometricUnlockOn: false }),
    getDevicePorts().secretStore.deleteSecret(SECRET_NAME),
  ]);
}
