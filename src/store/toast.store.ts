import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

export interface Toast {
  tone: "success" | "danger";
  text: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(text: string, tone: Toast["tone"] = "success"): void {
  useToastStore.setState({ toast: { text, tone } });
  AccessibilityInfo.announceForAccessibility(text);
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
