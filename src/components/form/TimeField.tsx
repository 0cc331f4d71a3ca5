import { type FieldValues, useController } from "react-hook-form";

import type { FieldProps } from "./FieldFrame";
import { TextField } from "./TextField";

/** A number pad has no colon, so "940" becomes "9:40" as it is typed. */
function formatTypedTime(text: string): string {
  const digits = text.replace(/\D/g, "").slice(0, 4);
  return digits.length > 2 ? `${digits.slice(0, -2)}:${digits.slice(-2)}` : digits;
}

/** Holds a 24-hour time as typed, such as `9:40` or `14:05`. */
export function TimeField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <TextField
      {...props}
      icon="time-outline"
      inputMode="numeric"
      selectTextOnFocus
      onChangeText={(text) => field.onChange(formatTypedTime(text))}
    />
  );
}
