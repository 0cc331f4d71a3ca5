import { setImmediate } from "node:timers/promises";

import type { Layout, Seat } from "@waymark/contract/seating-layout";

import { fillSeats } from "./fill-seats";
import {
  createSearchState,
  getSwapCost,
  listSeats,
  type Occupant,
  type SearchState,
  swapOccupants,
} from "./search-state";

const SEARCH_TIMEOUT_MS = 800;

/** How long the search runs before it lets the event loop serve other requests. */
const TIME_SLICE_MS = 1;

interface SearchOptions {
  timeoutMs?: number;
  /** Returns a number in [0, 1). */
  drawFraction?: () => number;
}

/** Applies the swap of one of `movers` that lowers the cost most. Returns false if none lowers it. */
function applyBestSwap({ movableOccupants }: SearchState, movers: Occupant[]): boolean {
  let bestSwap: [Occupant, Occupant] | undefined;
  let bestCost = 0;
  for (const mover of movers) {
    if (!movableOccupants.includes(mover)) continue;
    for (const partner of movableOccupants) {
      const cost = getSwapCost(mover, partner);
      if (cost < bestCost) {
        bestSwap = [mover, partner];
        bestCost = cost;
      }
    }
  }
  if (bestSwap) swapOccupants(...bestSwap);
  return bestSwap !== undefined;
}

const listUnmetConstraints = ({ constraints }: SearchState) =>
  constraints.filter((constraint) => !constraint.isMet);

/**
 * Seats every student, close to `layout.seats`, with as few unmet rules as it finds in `timeoutMs`.
 *
 * This is a min-conflicts search with constraint weighting. Each step picks an unmet rule and moves
 * one of its students. At a local minimum the rule's weight grows until a move pays off.
 */
export async function arrangeSeats(
  layout: Layout,
  studentIds: string[],
  { timeoutMs = SEARCH_TIMEOUT_MS, drawFraction = Math.random }: SearchOptions = {},
): Promise<Seat[]> {
  const deadline = performance.now() + timeoutMs;
  const initialSeats = fillSeats(layout, studentIds, drawFraction);
  const state = createSearchState({ ...layout, seats: initialSeats });
  let unmet = listUnmetConstraints(state);
  let best = { seats: initialSeats, unmetCount: unmet.length };
  let sliceEnd = 0;

  while (performance.now() < deadline) {
    const constraint = unmet[Math.floor(drawFraction() * unmet.length)];
    if (!constraint) break;

    const isImproved = applyBestSwap(state, [constraint.first, constraint.second]);
    if (!isImproved) constraint.weight += 1;

    unmet = listUnmetConstraints(state);
    if (unmet.length < best.unmetCount) {
      best = { seats: listSeats(state), unmetCount: unmet.length };
    }
    if (performance.now() >= sliceEnd) {
      await setImmediate();
      sliceEnd = performance.now() + TIME_SLICE_MS;
    }
  }
  return best.seats;
}
