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
