import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { Chip } from "../ui/Chip";
import type { NamedStudent } from "./seating-text";

interface Props {
  students: NamedStudent[];
  isSelected: (studentId: string) => boolean;
  onToggle: (studentId: string) => void;
}

export function StudentChips({ students, isSelected, onToggle }: Props) {
  return (
    <View style={styles.chips}>
      {students.map(({ id, shortName }) => (
        <Chip
          key={id}
          role="checkbox"
          label={shortName}
          isSelected={isSelected(id)}
          onPress={() => onToggle(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.small },
});
