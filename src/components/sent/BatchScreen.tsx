import type { Batch, BatchKind } from "@waymark/contract/batches";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useBatch, useDeleteBatch } from "../../hooks/batches.hooks";
import { useMe } from "../../hooks/me.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { i18n } from "../../i18n/i18n";
import { compareText } from "../../utils/format";
import { getInitials } from "../../utils/names";
import { Avatar } from "../ui/Avatar";
import { Footnote } from "../ui/Footnote";
import { ListScreen } from "../ui/ListScreen";
import type { PillProps } from "../ui/Pill";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { AuthorActions } from "./AuthorActions";
import { BatchRow } from "./BatchRow";

type BatchStudent = Batch["students"][number];

function buildOutcomePill(kind: BatchKind, { recordId, isCompleted }: BatchStudent): PillProps {
  if (!recordId) return { text: i18n.t("family.batches.notSent"), tone: "neutral" };
  return isCompleted
    ? { text: i18n.t(`family.kinds.${kind}.completed`), tone: "success" }
    : { text: i18n.t("family.batches.waiting"), tone: "warning" };
}

/** Students without a response come first, because they are the ones to follow up. */
function listOutcomes({ kind, students }: Batch) {
  return students
    .map((student) => ({
      ...student,
      pill: buildOutcomePill(kind, student),
      path: student.recordId ? `/sent/${kind}s/${student.recordId}` : undefined,
    }))
    .sort(
      (first, second) =>
        Number(first.isCompleted) - Number(second.isCompleted) ||
        compareText(first.displayName, second.displayName),
    );
}

export function BatchScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const read = useBatch(useRouteId());
  const deleteWrite = useDeleteBatch();
  const batch = read.data;
  const outcomes = batch ? listOutcomes(batch) : [];
  const firstRecordPath = outcomes.find((outcome) => outcome.path)?.path;

  return (
    <ListScreen
      title={t("family.batches.title")}
      subtitle={batch?.className}
      read={read}
      items={outcomes}
      listHeader={
        batch && (
          <RowGroup>
            <BatchRow batch={batch} />
          </RowGroup>
        )
      }
      listFooter={
        outcomes.some((outcome) => !outcome.path) && (
          <Footnote icon="information-circle-outline" text={t("family.batches.notSentHint")} />
        )
      }
      getKey={(outcome) => outcome.id}
      renderRow={({ displayName, pill, path }) => (
        <Row
          title={displayName}
          leading={<Avatar text={getInitials(displayName)} tone={pill.tone} />}
          pill={pill}
          onPress={path ? () => router.push(path) : undefined}
        />
      )}
      emptyState={{
        icon: "people-outline",
        title: t("classes.noStudentsTitle"),
        text: t("classes.rosterText"),
      }}
      footer={
        batch?.authorId === me.id && (
          <AuthorActions
            id={batch.id}
            editPath={firstRecordPath && `${firstRecordPath}/edit`}
            deleteWrite={deleteWrite}
            deleteTitle={t("family.batches.deleteTitle")}
            deleteMessage={t("family.batches.deleteText")}
          />
        )
      }
    />
  );
}
