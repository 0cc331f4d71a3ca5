import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Write } from "../../hooks/useWrite";
import { goBack } from "../../utils/navigation";
import { Button } from "../ui/Button";
import { WrapRow } from "../ui/WrapRow";

export type DeleteWrite = Write<{ params: { id: string } }, void>;

interface Props {
  id: string;
  /** Without it there is no Edit button. */
  editPath: string | undefined;
  deleteWrite: DeleteWrite;
  deleteTitle: string;
  deleteMessage: string;
}

/** The footer with which an author edits or deletes a record or a batch. */
export function AuthorActions({ id, editPath, deleteWrite, deleteTitle, deleteMessage }: Props) {
  const { t } = useTranslation();
  const confirmDelete = () =>
    deleteWrite.sendRequest(
      { params: { id } },
      {
        confirmation: {
          title: deleteTitle,
          message: deleteMessage,
          confirmLabel: t("common.delete"),
          isDestructive: true,
        },
        successMessage: t("family.deleted"),
        onSuccess: goBack,
      },
    );
  return (
    <WrapRow minChildWidth={120}>
      <Button
        variant="secondaryDanger"
        icon="trash-outline"
        label={t("common.delete")}
        write={deleteWrite}
        onPress={confirmDelete}
      />
      {editPath && (
        <Button
          icon="create-outline"
          label={t("common.edit")}
          onPress={() => router.push(editPath)}
        />
      )}
    </WrapRow>
  );
}
