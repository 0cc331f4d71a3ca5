import { i18n } from "../i18n/i18n";

const splitName = (displayName: string) => displayName.trim().split(/\s+/);

export function getFirstName(displayName: string): string {
  return splitName(displayName)[0] ?? "";
}

export function getInitials(displayName: string): string {
  const [firstName = "", ...otherNames] = splitName(displayName);
  return [firstName, otherNames.at(-1) ?? ""].map((name) => Array.from(name)[0] ?? "").join("");
}

/** A deleted account's name is empty. */
export function formatStaffName(displayName: string | null): string {
  return displayName || i18n.t("common.formerStaff");
}
