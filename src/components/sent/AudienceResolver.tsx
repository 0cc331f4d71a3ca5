import type { BatchKind } from "@waymark/contract/batches";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Audience } from "../../hooks/useSend";
import { StudentResolver } from "../students/StudentResolver";

export interface AudienceProps {
  audience: Audience;
  /** The student's or the class's name. */
  name: string | undefined;
}

interface Props {
  kind: BatchKind;
  children: (props: AudienceProps) => ReactNode;
}

/** Reads a form's audience from the route, and asks for a student if the route names none. */
export function AudienceResolver({ kind, children }: Props) {
  const { t } = useTranslation();
  const { classId, caseId, name } = useLocalSearchParams<{
    classId?: string;
    caseId?: string;
    name?: string;
  }>();

  if (classId) return children({ audience: { classId }, name });
  return (
    <StudentResolver title={t(`family.kinds.${kind}.send`)}>
      {({ id, displayName }) =>
        children({ audience: { studentId: id, caseId }, name: displayName })
      }
    </StudentResolver>
  );
}
