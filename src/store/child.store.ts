import { create } from "zustand";

/** The child whose summary a parent is looking at. */
export const useChildStore = create<{ selectedChildId: string | null }>(() => ({
  selectedChildId: null,
}));

export function selectChild(selectedChildId: string): void {
  useChildStore.setState({ selectedChildId });
}
