import { startTransition, useOptimistic } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "./IconButton";
import { TextBox } from "./TextBox";

const MAX_SEARCH_LENGTH = 60;

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

/** Shows each letter at once. The screen's results follow in a render that typing can interrupt. */
export function SearchBox({ value, onChangeText, ...props }: Props) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useOptimistic(value);
  const changeText = (text: string) =>
    startTransition(() => {
      setTypedText(text);
      onChangeText(text);
    });
  return (
    <TextBox
      isCompact
      icon="search-outline"
      value={typedText}
      onChangeText={changeText}
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      maxLength={MAX_SEARCH_LENGTH}
      trailingControl={
        typedText !== "" && (
          <IconButton
            icon="close-circle"
            label={t("common.clearSearch")}
            onPress={() => changeText("")}
          />
        )
      }
      {...props}
    />
  );
}
