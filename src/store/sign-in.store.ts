import type { CodeRequest } from "@waymark/contract/auth";
import type { Locale } from "@waymark/contract/locale";
import { create } from "zustand";

interface SignInState {
  /** Kept here, not in route parameters, because a privacy code must never appear in a URL. */
  sentCode: (CodeRequest & { sentAt: number }) | null;
  /** A language picked on the sign-in screen, which then replaces the account's. */
  pickedLocale: Locale | undefined;
}

export const useSignInStore = create<SignInState>(() => ({
  sentCode: null,
  pickedLocale: undefined,
}));
