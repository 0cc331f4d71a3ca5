import type { Student } from "@waymark/contract/students";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useStudents } from "../../hooks/students.hooks";
import { useSearch } from "../../hooks/useSearch";
import { compareText } from "../../utils/format";
import { getInitials } from "../../utils/names";
import { Avatar } from "../ui/Avatar";
import type { HeaderProps } from "../ui/Header";
import { ListScreen } from "../ui/ListScreen";
import { Row } from "../ui/Row";
import { SearchBox } from "../ui/SearchBox";
import type { TouchableProps } from "../ui/Touchable";

const SEARCH_KEYS: (keyof Student)[] = ["displayName", "className"];

interface Props extends HeaderProps, Pick<TouchableProps, "write"> {
  onPick: (student: Student) => unknown;
}

/** A screen that searches all of the user's students. It starts every flow that needs one. */
export function StudentPicker({ onPick, write, ...header }: Props) {
  const { t } = useTranslation();
  const read = useStudents();
  const [searchText, setSearchText] = useState("");
  const students = useMemo(
    () =>
      read.data?.items
        .slice()
        .sort((first, second) => compareText(first.displayName, second.displayName)),
    [read.data],
  );
  return (
    <ListScreen
      {...header}
      read={read}
      items={useSearch(students, SEARCH_KEYS, searchText)}
      searchText={searchText}
      listHeader={
        <SearchBox
          autoFocus
          label={t("classes.findStudent")}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      getKey={(student) => student.id}
      renderRow={(student) => (
        <Row
          title={student.displayName}
          subtitle={student.className}
          leading={<Avatar text={getInitials(student.displayName)} />}
          write={write}
          onPress={() => onPick(student)}
        />
      )}
      emptyState={{
        icon: "people-outline",
        title: t("classes.noStudentsTitle"),
        text: t("classes.rosterText"),
      }}
    />
  );
}
