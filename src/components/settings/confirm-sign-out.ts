import { i18n } from "../../i18n/i18n";
import { signOut } from "../../session/session";
import { askConfirmation } from "../../store/confirmation.store";

export async function confirmSignOut(): Promise<void> {
  const { t } = i18n;
  const confirmation = {
    title: t("settings.signOutTitle"),
    message: t("settings.signOutText"),
    confirmLabel: t("settings.signOut"),
  };
  if (await askConfirmation(confirmation)) await signOut();
}
