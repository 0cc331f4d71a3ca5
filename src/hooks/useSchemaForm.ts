import { zodResolver } from "@hookform/resolvers/zod";
import { createErrorMap } from "@waymark/contract/validation";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { type FieldValues, useForm } from "react-hook-form";
import type * as z from "zod";

import { getLocale } from "../i18n/i18n";
import type { WriteState } from "./useWrite";

/** A form validated by a contract schema. Until it is edited, it follows `values` as data loads. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  values: NoInfer<Input>,
) {
  const [baseValues, setBaseValues] = useState(values);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: (issue) => createErrorMap(getLocale())(issue) }),
    values: baseValues,
  });
  if (!form.formState.isDirty && JSON.stringify(values) !== JSON.stringify(baseValues))
    setBaseValues(values);
  return form;
}

/** The id for the record that a screen creates. A retry reuses it, so one record results. */
export function useNewRecordId(): string {
  return useState(() => randomUUID())[0];
}

/**
 * The version to send with an edit: the one that was loaded when typing began. After the server
 * has reported the conflict it is the latest, so that saving again replaces the other change.
 */
export function useBaseVersion(
  latestVersion: number | undefined,
  isDirty: boolean,
  write: WriteState,
) {
  const [baseVersion, setBaseVersion] = useState(latestVersion);
  const mayAdvance = !isDirty || write.error?.code === "stale_edit";
  if (mayAdvance && baseVersion !== latestVersion) setBaseVersion(latestVersion);
  return baseVersion;
}
