import { useMemo } from "react";

import { createSearch } from "../utils/search";

/** The items that match `searchText`, best first, or all of them. `keys` must be a constant. */
export function useSearch<Item>(
  items: Item[] | undefined,
  keys: (keyof Item)[],
  searchText: string,
): Item[] {
  const searchItems = useMemo(() => createSearch(items ?? [], keys), [items, keys]);
  return useMemo(() => searchItems(searchText), [searchItems, searchText]);
}
