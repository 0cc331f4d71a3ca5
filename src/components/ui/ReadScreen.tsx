import type { ReactNode } from "react";

import type { Read } from "../../hooks/useRead";
import { ReadFallback } from "./ReadFallback";
import { Screen, type ScreenProps } from "./Screen";
import { ScrollBody } from "./ScrollBody";
import { usePullToRefresh } from "./usePullToRefresh";

interface Props<Data> extends ScreenProps {
  read: Read<Data>;
  /** Changing it, as on a switch of tabs, returns to the top. */
  scrollKey?: string;
  /** Omit it to show only the states before the data, as a form does while its record loads. */
  children?: (data: Data) => ReactNode;
}

/** A scrolling screen for one read, with its loading, error and offline states. */
export function ReadScreen<Data>({ read, scrollKey, children, ...screen }: Props<Data>) {
  const refreshControl = usePullToRefresh(read);
  return (
    <Screen read={read} {...screen}>
      <ScrollBody key={scrollKey} refreshControl={refreshControl}>
        {read.data === undefined ? <ReadFallback read={read} /> : children?.(read.data)}
      </ScrollBody>
    </Screen>
  );
}
