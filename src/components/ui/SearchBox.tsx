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

export function SearchBox(props: Props) {
  const { t } = useTranslation();
  return (
    <TextBox
      isCompact
      icon="search-outline"
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      maxLength={MAX_SEARCH_LENGTH}
      trailingControl={
        props.value !== "" && (
          <IconButton
            icon="close-circle"
            label={t("common.clearSearch")}
            onPress={() => props.onChangeText("")}
          />
        )
      }
      {...props}
    />
  );
}
