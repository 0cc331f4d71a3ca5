export const AI_MODES = ["working", "slow", "failing", "refusing", "nonsensical"] as const;
export type AiMode = (typeof AI_MODES)[number];
