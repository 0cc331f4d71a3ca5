export const settings = {
  title: "Settings",
  language: "Language",
  thisPhone: "This phone",
  signOut: "Sign out",
  signOutTitle: "Sign out?",
  signOutText:
    "Offline data and unsaved drafts are removed from this phone. You will need your privacy code to sign in again.",
};
