import type { RosterStudent, SeatingPlan } from "@waymark/contract/seating";
import {
  type Layout,
  layoutSchema,
  pruneLayout,
  type Seat,
} from "@waymark/contract/seating-layout";
import { useMemo, useState } from "react";
import { useController } from "react-hook-form";
import * as z from "zod";

import { useSchemaForm } from "../../hooks/useSchemaForm";
import { createEmptyLayout } from "./layout-edits";

const MAX_UNDO_DEPTH = 100;

// The editor never omits a field that has a default, so its input is already a `Layout`.
const formSchema = z.object({ layout: layoutSchema as z.ZodType<Layout, Layout> });

/** The layout being edited, as one form field with an undo stack. */
export function useLayoutForm(plan: SeatingPlan | undefined, students: RosterStudent[]) {
  const [emptyLayout] = useState(() => createEmptyLayout(students.length));
  const form = useSchemaForm(formSchema, {
    layout: plan ? pruneLayout(plan, plan.students) : emptyLayout,
  });
  const { field } = useController({ control: form.control, name: "layout" });
  const layout = useMemo(() => pruneLayout(field.value, students), [field.value, students]);
  const [undoStack, setUndoStack] = useState<Layout[]>([]);

  function changeLayout(changedLayout: Layout): void {
    if (changedLayout === layout) return;
    const previousLayout = form.getValues("layout");
    setUndoStack((stack) => [...stack, previousLayout].slice(-MAX_UNDO_DEPTH));
    field.onChange(pruneLayout(changedLayout, students));
  }

  /** Reads the form again, since the grid and rules can be edited while a request is pending. */
  function replaceSeats(seats: Seat[]): void {
    changeLayout({ ...form.getValues("layout"), seats });
  }

  function undoChange(): void {
    field.onChange(undoStack.at(-1));
    setUndoStack(undoStack.slice(0, -1));
  }

  return { form, layout, changeLayout, replaceSeats, undoChange, canUndo: undoStack.length > 0 };
}
