export type Vector = readonly number[];

/** A length or deviation below this is floating-point error, not variation. */
const EPSILON = 1e-9;

export function computeMean(values: Vector): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function computeRange(values: Vector): number {
  return Math.max(...values) - Math.min(...values);
}

export function computeDotProduct(first: Vector, second: Vector): number {
  return first.reduce((sum, value, index) => sum + value * (second[index] ?? 0), 0);
}

/**
 * Centres `values` and scales them to length 1, so that the dot product of two results is their
 * Pearson correlation. A missing value becomes 0, and so does every value of a constant vector.
 */
export function normaliseVector(values: readonly (number | undefined)[]): Vector {
  const mean = computeMean(values.filter((value) => value !== undefined));
  const centred = values.map((value) => (value === undefined ? 0 : value - mean));
  const length = Math.hypot(...centred);
  return centred.map((value) => (length < EPSILON ? 0 : value / length));
}

/** Returns a function that gives a record's z-scores within `population`, in the order of `keys`. */
export function createStandardiser<Key extends string>(
  keys: readonly Key[],
  population: Record<Key, number>[],
): (record: Record<Key, number>) => Vector {
  const norms = keys.map((key) => {
    const values = population.map((record) => record[key]);
    const mean = computeMean(values);
    const deviation = Math.sqrt(computeMean(values.map((value) => (value - mean) ** 2)));
    return { key, mean, deviation };
  });
  return (record) =>
    norms.map(({ key, mean, deviation }) =>
      deviation < EPSILON ? 0 : (record[key] - mean) / deviation,
    );
}
