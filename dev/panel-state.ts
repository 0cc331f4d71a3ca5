import type { AiMode } from "./stand-ins/ai-modes";

/** What the dev server tells the dev panel. */
export interface PanelState {
  /** Newest first. */
  messages: { channel: string; to: string; text: string }[];
  aiMode: AiMode;
}
