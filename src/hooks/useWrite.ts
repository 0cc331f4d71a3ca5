import { onlineManager, useMutation } from "@tanstack/react-query";
import { useRef } from "react";

import { ApiError } from "../api/api-error";
import { i18n } from "../i18n/i18n";
import { waitForRefetch } from "../offline/network";
import { queryClient } from "../offline/query-client";
import { askConfirmation, type Confirmation } from "../store/confirmation.store";
import { dismissToast, showToast } from "../store/toast.store";
import { useIsOnline } from "./useIsOnline";

export interface WriteOptions<Result> {
  /** Asked first, for a destructive or final act. */
  confirmation?: Confirmation;
  successMessage?: string;
  onSuccess?: (result: Result) => unknown;
  /** Replaces the error toast. */
  onError?: (error: ApiError) => unknown;
}

/** What a control needs to show a write's state. */
export interface WriteState {
  isPending: boolean;
  isOffline: boolean;
  error: ApiError | null;
}

export interface Write<Input, Result> extends WriteState {
  sendRequest: (input: Input, options?: WriteOptions<Result>) => Promise<void>;
}

export function showErrorToast(error: unknown): void {
  if (!(error instanceof ApiError)) return showToast(i18n.t("common.actionFailed"), "danger");
  // After a 401 the sign-in screen gives the explanation.
  if (error.status === 401) return;
  const advice = error.code === "stale_edit" ? ` ${i18n.t("form.staleEditAdvice")}` : "";
  showToast(error.message + advice, "danger");
}

/**
 * The one path for writes: refused offline, sent once per tap, and followed by a refetch.
 * Pass `refetchScreen: false` when the write deletes the record that the screen shows.
 */
export function useWrite<Input, Result>(
  call: (input: Input) => Promise<Result>,
  { refetchScreen = true } = {},
): Write<Input, Result> {
  const isOffline = !useIsOnline();
  // State would update too late to stop the second of two taps in one frame.
  const isSending = useRef(false);
  const { mutateAsync, isPending, error } = useMutation({
    mutationFn: (input: Input) => call(input),
    onSuccess: () =>
      waitForRefetch(
        queryClient.invalidateQueries({ refetchType: refetchScreen ? "active" : "none" }),
      ),
    // A conflict means that the screen shows outdated data.
    onError: ({ status }) =>
      status === 409 ? waitForRefetch(queryClient.invalidateQueries()) : undefined,
  });

  async function sendRequest(input: Input, options: WriteOptions<Result> = {}): Promise<void> {
    const { confirmation, successMessage, onSuccess, onError = showErrorToast } = options;
    if (!onlineManager.isOnline()) return showToast(i18n.t("common.connectToSave"), "danger");
    if (isSending.current) return;
    isSending.current = true;
    try {
      if (confirmation && !(await askConfirmation(confirmation))) return;
      dismissToast();
      const result = await mutateAsync(input);
      if (successMessage) showToast(successMessage);
      await onSuccess?.(result);
    } catch (failure) {
      if (failure instanceof ApiError) onError(failure);
      else showErrorToast(failure);
    } finally {
      isSending.current = false;
    }
  }

  return { sendRequest, isPending, isOffline, error };
}
