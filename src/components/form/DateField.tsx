import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { formatDate } from "../../utils/format";
import { IconButton } from "../ui/IconButton";
import { InputButton } from "../ui/InputButton";
import { DateSheet } from "./DateSheet";
import { FieldFrame, type FieldProps } from "./FieldFrame";

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  minDate?: string;
  maxDate?: string;
  /** Adds a button that clears the value to null. */
  isOptional?: boolean;
}

/** Holds a `YYYY-MM-DD` date. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  ...limits
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const date: string | undefined = field.value || undefined;
  return (
    <FieldFrame ref={ref} label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <InputButton
        icon="calendar-outline"
        label={label}
        value={date && formatDate(date, "long")}
        placeholder={t("form.chooseDate")}
        isInvalid={fieldState.invalid}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        trailingControl={
          isOptional && date ? (
            <IconButton
              icon="close-circle"
              label={t("form.clearDate")}
              onPress={() => field.onChange(null)}
            />
          ) : null
        }
      />
      {isOpen && (
        <DateSheet
          title={label}
          value={date}
          onPick={field.onChange}
          onClose={() => setIsOpen(false)}
          {...limits}
        />
      )}
    </FieldFrame>
  );
}
