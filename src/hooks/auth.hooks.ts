import { useMutation } from "@tanstack/react-query";
import type { CodeRequest } from "@waymark/contract/auth";

import { authApi } from "../api/auth.api";
import { getDevicePorts } from "../device/ports";
import { startSession } from "../session/session";
import { savePreferences } from "../store/preferences.store";
import { useSignInStore } from "../store/sign-in.store";

// Sign-in is not a save: it is tried even when the phone seems offline, and reports "no connection".

export function useSendCode() {
  return useMutation({
    mutationFn: async (request: CodeRequest) => {
      await authApi.sendCode({ body: request });
      useSignInStore.setState({ sentCode: { ...request, sentAt: Date.now() } });
      await savePreferences({ channel: request.channel });
    },
    gcTime: 0,
  });
}

export function useVerifyCode() {
  return useMutation({
    mutationFn: async (credentials: { privacyCode: string; otp: string }) => {
      const { pickedLocale } = useSignInStore.getState();
      const { deviceName } = getDevicePorts();
      await startSession(
        await authApi.verifyCode({ body: { ...credentials, deviceName, locale: pickedLocale } }),
      );
      useSignInStore.setState(useSignInStore.getInitialState());
    },
    gcTime: 0,
  });
}

export type SignInAttempt = Pick<ReturnType<typeof useSendCode>, "error" | "submittedAt">;
