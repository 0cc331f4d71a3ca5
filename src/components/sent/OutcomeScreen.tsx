import type { BatchKind, SentRecord } from "@waymark/contract/batches";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Read } from "../../hooks/useRead";
import { Footnote } from "../ui/Footnote";
import { IconTile } from "../ui/IconTile";
import { ReadScreen } from "../ui/ReadScreen";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { AuthorActions, type DeleteWrite } from "./AuthorActions";

interface Props<Data> {
  kind: BatchKind;
  read: Read<Data>;
  deleteWrite: DeleteWrite;
  children: (record: Data) => ReactNode;
}

/** The counsellor's view of one task, alert or survey. */
export function OutcomeScreen<Data extends SentRecord>({
  kind,
  read,
  deleteWrite,
  children,
}: Props<Data>) {
  const { t } = useTranslation();
  return (
    <ReadScreen
      title={t(`family.kinds.${kind}.name`)}
      subtitle={read.data?.studentName}
      read={read}
      footer={
        read.data?.isEditable && (
          <AuthorActions
            id={read.data.id}
            editPath={read.data.batchId ? undefined : `/sent/${kind}s/${read.data.id}/edit`}
            deleteWrite={deleteWrite}
            deleteTitle={t(`family.kinds.${kind}.deleteTitle`)}
            deleteMessage={t(`family.kinds.${kind}.deleteText`)}
          />
        )
      }
    >
      {(record) => (
        <>
          {children(record)}
          <RowGroup>
            {record.batchId && (
              <Row
                title={t("family.batches.linkTitle")}
                subtitle={t("family.batches.linkText")}
                leading={<IconTile icon="people" />}
                onPress={() => router.dismissTo(`/sent/batches/${record.batchId}`)}
              />
            )}
            <Row
              title={t("family.studentProfile")}
              leading={<IconTile icon="person" />}
              onPress={() => router.push(`/students/${record.studentId}?tab=family`)}
            />
          </RowGroup>
          <Footnote text={t(`${kind}s.staffVisibility`)} />
        </>
      )}
    </ReadScreen>
  );
}
