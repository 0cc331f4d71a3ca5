import type { Session } from "@waymark/contract/auth";

import { authApi } from "../api/auth.api";
import { getDevicePorts } from "../device/ports";
import { wipeDrafts } from "../offline/drafts";
import { queryClient } from "../offline/query-client";
import { restoreQueries } from "../offline/query-persistence";
import { wipeReads } from "../offline/read-cache";
import { useChildStore } from "../store/child.store";
import { answerConfirmation } from "../store/confirmation.store";
import { savePreferences, usePreferencesStore } from "../store/preferences.store";
import { type SignedOutNotice, useSessionStore } from "../store/session.store";
import { dismissToast } from "../store/toast.store";
import { setLocale } from "./locale";
import { deleteSavedSession, loadSavedSession, saveSession } from "./saved-session";

function isSessionExpired({ expiresAt }: Session): boolean {
  return Date.parse(expiresAt) <= Date.now();
}

/** Removes the token and every read from memory. Stored data is untouched. */
export function closeSession(
  status: "starting" | "signedOut" | "locked",
  notice: SignedOutNotice | null = null,
): void {
  useSessionStore.setState({ status, notice, session: null, isBiometricOfferOpen: false });
  queryClient.clear();
  useChildStore.setState(useChildStore.getInitialState());
  answerConfirmation(false);
  dismissToast();
}

async function wipeSessionStorage(): Promise<void> {
  await Promise.all([deleteSavedSession(), wipeReads()]);
  getDevicePorts().deleteSharedFiles();
}

/** Ends the session and wipes everything of the user's from the phone. */
export async function endSession(notice: SignedOutNotice | null = null): Promise<void> {
  closeSession("signedOut", notice);
  await Promise.all([wipeSessionStorage(), wipeDrafts(), savePreferences({ draftOwnerId: null })]);
}

/** Ends a session that the user did not choose to end, so their drafts are kept. */
export async function expireSession(): Promise<void> {
  closeSession("signedOut", { kind: "sessionEnded" });
  await wipeSessionStorage();
}

/** Offline no 401 arrives, so the phone checks the expiry itself. */
export async function checkSessionExpiry(): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session && isSessionExpired(session)) await expireSession();
}

export function signOut(): Promise<void> {
  // Signing out also works offline. The server's session then expires unused.
  authApi.signOut({}).catch(() => undefined);
  return endSession();
}

export async function startSession(session: Session): Promise<void> {
  await wipeSessionStorage();
  if (usePreferencesStore.getState().draftOwnerId !== session.userId) await wipeDrafts();
  await savePreferences({ draftOwnerId: session.userId });
  await saveSession(session);
  await setLocale(session.locale);

  const availability = await getDevicePorts().biometrics.getAvailability();
  useSessionStore.setState({
    status: "signedIn",
    session,
    notice: null,
    isBiometricOfferOpen: availability === "available",
  });
}

/** The only place that reads the saved token and the cache. */
export async function openSavedSession(): Promise<void> {
  const session = await loadSavedSession();
  if (!session || isSessionExpired(session)) return expireSession();
  await restoreQueries();
  useSessionStore.setState({ status: "signedIn", session, notice: null });
}

export async function restoreSession(): Promise<void> {
  const { hasSavedSession, isBiometricUnlockOn } = usePreferencesStore.getState();
  if (hasSavedSession) return isBiometricUnlockOn ? closeSession("locked") : openSavedSession();
  // Removes whatever an earlier install left in the keychain.
  await wipeSessionStorage();
  closeSession("signedOut");
}
