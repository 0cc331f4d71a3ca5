import type { Layout } from "@waymark/contract/seating-layout";

import type { NamedStudent } from "./seating-text";

/** The props of every part of the editor that changes the layout. */
export interface LayoutEditorProps {
  layout: Layout;
  students: NamedStudent[];
  onChange: (layout: Layout) => void;
}
