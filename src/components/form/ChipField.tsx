import { type FieldValues, useController } from "react-hook-form";

import { ChipGroup, type Option } from "../ui/ChipGroup";
import { FieldFrame, type FieldProps } from "./FieldFrame";

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: Option<string | number>[];
  /** Pressing the selected chip then clears the value to null. */
  isOptional?: boolean;
}

export function ChipField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  isOptional,
  ...frame
}: Props<Values, Output>) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame ref={ref} {...frame} errorMessage={fieldState.error?.message}>
      <ChipGroup
        label={frame.label}
        options={options}
        value={field.value}
        onChange={(value) => field.onChange(isOptional && value === field.value ? null : value)}
      />
    </FieldFrame>
  );
}
