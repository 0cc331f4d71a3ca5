import { type FieldValues, useController } from "react-hook-form";

import { TextBox, type TextBoxProps } from "../ui/TextBox";
import { FieldFrame, type FieldProps } from "./FieldFrame";

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...textBoxProps
}: FieldProps<Values, Output> & TextBoxProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame label={textBoxProps.label} hint={hint} errorMessage={fieldState.error?.message}>
      <TextBox
        ref={ref}
        value={value ?? ""}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        {...textBoxProps}
      />
    </FieldFrame>
  );
}
