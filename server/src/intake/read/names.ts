/** Reduces a name to its letters and digits, without case or accents. `İ`, `I` and `ı` become `i`. */
export function foldName(name: string): string {
  return name
    .normalize("NFKD")
    .toLowerCase()
    .replaceAll("ı", "i")
    .replace(/[^\p{L}\p{N}]/gu, "");
}

/** Keeps accents, because a trait is shown under this name. */
export function toSnakeCase(name: string): string {
  return name
    .normalize()
    .trim()
    .replaceAll("İ", "i")
    .toLowerCase()
    .replace(/[\s_-]+/g, "_");
}

const MAX_TYPO_COUNT = 2;
const MIN_SHARED_PREFIX_LENGTH = 5;

function isWithinEditDistance(first: string, second: string, maxDistance: number): boolean {
  if (maxDistance < 0) return false;
  if (!first || !second) return first.length + second.length <= maxDistance;
  const [firstRest, secondRest] = [first.slice(1), second.slice(1)];
  if (first[0] === second[0]) return isWithinEditDistance(firstRest, secondRest, maxDistance);
  return (
    isWithinEditDistance(firstRest, secondRest, maxDistance - 1) ||
    isWithinEditDistance(first, secondRest, maxDistance - 1) ||
    isWithinEditDistance(firstRest, second, maxDistance - 1)
  );
}

/** True for `atendance` and `attendance`. */
export function isMisspellingOf(name: string, knownName: string): boolean {
  return isWithinEditDistance(foldName(name), foldName(knownName), MAX_TYPO_COUNT);
}

/** Also true for rewordings: `mobile_phone` and `phone`, `grade_average` and `grade_avg`. */
export function isSimilarTo(name: string, knownName: string): boolean {
  return (
    isMisspellingOf(name, knownName) ||
    foldName(name).includes(foldName(knownName).slice(0, MIN_SHARED_PREFIX_LENGTH))
  );
}
