import { type FieldValues, useController } from "react-hook-form";

import type { Option } from "../ui/ChipGroup";
import { OptionRow } from "../ui/OptionRow";
import { RowGroup } from "../ui/RowGroup";
import { FieldFrame, type FieldProps } from "./FieldFrame";

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: (Option<string> & { description?: string })[];
}

/** Holds the array of the checked options' values. */
export function CheckboxListField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frame
}: Props<Values, Output>) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const checkedValues: string[] = field.value;
  const toggleValue = (value: string) =>
    field.onChange(
      checkedValues.includes(value)
        ? checkedValues.filter((checkedValue) => checkedValue !== value)
        : [...checkedValues, value],
    );
  return (
    <FieldFrame ref={ref} {...frame} errorMessage={fieldState.error?.message}>
      <RowGroup role="group" aria-label={frame.label}>
        {options.map(({ value, label, description }) => (
          <OptionRow
            key={value}
            role="checkbox"
            title={label}
            subtitle={description}
            isChecked={checkedValues.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
