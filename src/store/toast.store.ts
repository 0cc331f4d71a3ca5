import { create } from "zustand";

import { announceText } from "../utils/announce";

export interface Toast {
  tone: "success" | "danger";
  text: string;
  shownAt: number;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(text: string, tone: Toast["tone"] = "success"): void {
  useToastStore.setState({ toast: { text, tone, shownAt: Date.now() } });
  announceText(text);
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
