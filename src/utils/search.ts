import Fuse from "fuse.js/basic";

/** Lets "isil" find "Işıl". */
function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replaceAll("ı", "i");
}

/** `word` itself if the vocabulary contains it, and otherwise the words that it may be a typo of. */
function listSpellings(word: string, vocabulary: string[]): string[] {
  if (vocabulary.some((knownWord) => knownWord.includes(word))) return [word];
  // Fuzzy matching is slow, and a first letter is rarely mistyped.
  const candidates = vocabulary.filter((knownWord) => knownWord[0] === word[0]);
  return new Fuse(candidates, { threshold: 0.25, ignoreLocation: true })
    .search(word)
    .map((match) => match.item);
}

/**
 * Indexes `items`, and returns the function that searches them. It finds the items that contain
 * every word, with matches at the start of a word first.
 */
export function createSearch<Item>(items: Item[], keys: (keyof Item)[]) {
  const entries = items.map((item) => ({
    item,
    text: foldText(["", ...keys.map((key) => item[key])].join(" ")),
  }));
  const vocabulary = [...new Set(entries.flatMap(({ text }) => text.split(" ")))];

  return function searchItems(searchText: string): Item[] {
    const pattern = foldText(searchText.trim());
    if (!pattern) return items;
    const spellingsByWord = pattern.split(/\s+/).map((word) => listSpellings(word, vocabulary));
    const hasEveryWord = (text: string, prefix = "") =>
      spellingsByWord.every((spellings) => spellings.some((word) => text.includes(prefix + word)));

    const startMatches: Item[] = [];
    const innerMatches: Item[] = [];
    for (const { item, text } of entries) {
      if (hasEveryWord(text)) (hasEveryWord(text, " ") ? startMatches : innerMatches).push(item);
    }
    return [...startMatches, ...innerMatches];
  };
}
