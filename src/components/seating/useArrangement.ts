import type { SeatingPayload } from "@waymark/contract/ai";
import type { ClassLayout } from "@waymark/contract/seating";
import type { Seat } from "@waymark/contract/seating-layout";
import { useState } from "react";

import { useArrangeSeats, useSuggestSeats } from "../../hooks/seating.hooks";
import type { WriteState } from "../../hooks/useWrite";

interface ArrangementFailure {
  error: NonNullable<WriteState["error"]>;
  isFromAi: boolean;
}

/** The three ways to have the server seat the class. Each is a `write` and `onPress` for a button. */
export function useArrangement(classLayout: ClassLayout, onArranged: (seats: Seat[]) => void) {
  const suggestWrite = useSuggestSeats();
  const fillWrite = useArrangeSeats();
  const repairWrite = useArrangeSeats();
  const [failure, setFailure] = useState<ArrangementFailure>();
  const [sentPayload, setSentPayload] = useState<SeatingPayload>();
  const requestWithoutSeats = { body: { ...classLayout, seats: [] } };

  const clearFailure = () => setFailure(undefined);

  function applyResult(result: { seats: Seat[]; sentPayload?: SeatingPayload }): void {
    clearFailure();
    if (result.sentPayload) setSentPayload(result.sentPayload);
    onArranged(result.seats);
  }

  function suggestSeats(): Promise<void> {
    clearFailure();
    return suggestWrite.sendRequest(requestWithoutSeats, {
      onSuccess: applyResult,
      onError: (error) => setFailure({ error, isFromAi: true }),
    });
  }

  const fillSeats = () =>
    fillWrite.sendRequest(requestWithoutSeats, {
      onSuccess: applyResult,
      onError: (error) => setFailure({ error, isFromAi: false }),
    });

  const repairSeats = () =>
    repairWrite.sendRequest({ body: classLayout }, { onSuccess: applyResult });

  return {
    aiLayout: { write: suggestWrite, onPress: suggestSeats },
    randomFill: { write: fillWrite, onPress: fillSeats },
    /** Seats the tray and meets the rules, staying close to the current seats. */
    repair: { write: repairWrite, onPress: repairSeats },
    sentPayload,
    failure,
    clearFailure,
  };
}

export type Arrangement = ReturnType<typeof useArrangement>;
