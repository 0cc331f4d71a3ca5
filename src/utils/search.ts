import Fuse from "fuse.js/basic";

/** Lets "isil" find "Işıl". */
function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replaceAll("ı", "i");
}

/**
 * Indexes `items`, and returns the function that searches them. It finds the items that contain
 * every word, with matches at the start of a word first. Only without any does it allow for typos.
 */
export function createSearch<Item>(items: Item[], keys: (keyof Item)[]) {
  const entries = items.map((item) => ({
    item,
    text: foldText(["", ...keys.map((key) => item[key])].join(" ")),
  }));
  const fuzzyIndex = new Fuse(entries, { keys: ["text"], threshold: 0.25, ignoreLocation: true });

  return function searchItems(searchText: string): Item[] {
    const pattern = foldText(searchText.trim());
    if (!pattern) return items;
    const words = pattern.split(/\s+/);
    const wordStarts = words.map((word) => ` ${word}`);
    const startMatches: Item[] = [];
    const innerMatches: Item[] = [];
    for (const { item, text } of entries) {
      if (wordStarts.every((wordStart) => text.includes(wordStart))) startMatches.push(item);
      else if (words.every((word) => text.includes(word))) innerMatches.push(item);
    }
    const matches = [...startMatches, ...innerMatches];
    return matches.length > 0 ? matches : fuzzyIndex.search(pattern).map((hit) => hit.item.item);
  };
}
