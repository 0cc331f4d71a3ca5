import { unsafeUniformIntDistribution, xoroshiro128plus } from "pure-rand";

export type Random = ReturnType<typeof createRandom>;

/** The same seed always gives the same sequence. */
export function createRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  const drawInteger = (minimum: number, maximum: number) =>
    unsafeUniformIntDistribution(minimum, maximum, generator);
  const drawFraction = () => drawInteger(0, 999_999) / 1_000_000;
  // The sum of three uniform draws is close to normal, with a standard deviation of 0.5.
  const drawNormal = (mean: number, deviation: number) =>
    mean + (drawFraction() + drawFraction() + drawFraction() - 1.5) * 2 * deviation;
  return {
    drawInteger,
    drawFraction,
    drawNormal,
    drawBoolean: (probability: number) => drawFraction() < probability,
    drawScore: (mean: number, deviation: number) =>
      Math.min(100, Math.max(0, Math.round(drawNormal(mean, deviation)))),
    pickItem: <Item>(items: readonly Item[]) => items[drawInteger(0, items.length - 1)] as Item,
  };
}
