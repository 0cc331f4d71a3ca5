import Fuse from "fuse.js";
import { useDeferredValue, useMemo } from "react";

/** The items that match `searchText`, best first, or all of them. `keys` must be a constant. */
export function useSearch<Item>(
  items: Item[] | undefined,
  keys: (keyof Item & string)[],
  searchText: string,
): Item[] {
  const pattern = useDeferredValue(searchText.trim());
  const index = useMemo(
    // `ignoreDiacritics` lets "isil" find "Işıl".
    () =>
      new Fuse(items ?? [], {
        keys,
        threshold: 0.25,
        ignoreLocation: true,
        ignoreDiacritics: true,
      }),
    [items, keys],
  );
  return useMemo(
    () => (pattern ? index.search(pattern).map((match) => match.item) : (items ?? [])),
    [index, items, pattern],
  );
}
