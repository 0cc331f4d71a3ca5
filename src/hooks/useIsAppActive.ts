import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

const getSnapshot = () => !["inactive", "background"].includes(AppState.currentState);

/** False in the background, and on iOS also in the app switcher. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribe, getSnapshot);
}
