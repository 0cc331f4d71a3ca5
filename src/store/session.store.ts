import type { Session } from "@waymark/contract/auth";
import { create } from "zustand";

/** Why the sign-in screen is showing, when the user did not simply sign out. */
export type SignedOutNotice =
  { kind: "sessionEnded" } | { kind: "deletionPending"; dueDate: string };

interface SessionState {
  status: "starting" | "signedOut" | "locked" | "signedIn";
  /** Null unless `status` is `signedIn`. */
  session: Session | null;
  notice: SignedOutNotice | null;
  isBiometricOfferOpen: boolean;
}

/** Changed only by the modules in `src/session`. */
export const useSessionStore = create<SessionState>(() => ({
  status: "starting",
  session: null,
  notice: null,
  isBiometricOfferOpen: false,
}));
