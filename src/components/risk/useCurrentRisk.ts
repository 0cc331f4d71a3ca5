import { findRiskFlags, type RiskFlag, type RiskSnapshot } from "@waymark/contract/risk";

import { useMe } from "../../hooks/me.hooks";

export interface CurrentRisk {
  current: RiskSnapshot;
  previous: RiskSnapshot | undefined;
  flags: RiskFlag[];
}

/** The latest of `history`, which is oldest first, with its flags. Null if there is none. */
export function useCurrentRisk(history: RiskSnapshot[] | undefined): CurrentRisk | null {
  const { passMarkPercent } = useMe().school;
  const current = history?.at(-1);
  const previous = history?.at(-2);
  return current
    ? { current, previous, flags: findRiskFlags(current.inputs, previous?.inputs, passMarkPercent) }
    : null;
}
