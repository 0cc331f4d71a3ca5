import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import type { Arrangement } from "./useArrangement";

interface Props {
  arrangement: Arrangement;
  onChangeGrid: () => void;
}

/** Why the server could not seat the class, with the next step. */
export function ArrangementError({ arrangement: { failure, randomFill }, onChangeGrid }: Props) {
  const { t } = useTranslation();
  if (!failure) return null;
  if (failure.error.code === "grid_too_small") {
    return (
      <Notice tone="danger" title={failure.error.message} text={t("seating.grid.tooSmallText")}>
        <Button
          isCompact
          variant="secondary"
          label={t("seating.grid.change")}
          onPress={onChangeGrid}
        />
      </Notice>
    );
  }
  return (
    <Notice tone="danger" title={failure.error.message} text={t("seating.layoutUnchanged")}>
      {failure.isFromAi && (
        <Button isCompact variant="secondary" label={t("seating.useRandomFill")} {...randomFill} />
      )}
    </Notice>
  );
}
