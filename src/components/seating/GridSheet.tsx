import type { Grid } from "@waymark/contract/seating-layout";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { Footnote } from "../ui/Footnote";
import { ScrollBody } from "../ui/ScrollBody";
import { Sheet } from "../ui/Sheet";
import type { LayoutEditorProps } from "./editor-props";
import { GridSizeStepper } from "./GridSizeStepper";
import { GridSummary } from "./GridSummary";

interface Props extends LayoutEditorProps {
  onClose: () => void;
}

export function GridSheet({ layout, students, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const [editedGrid, setEditedGrid] = useState<Grid>();
  const grid = editedGrid ?? { rows: layout.rows, cols: layout.cols };
  const resizedLayout = { ...layout, ...grid };

  function applyGrid(): void {
    if (editedGrid) onChange(resizedLayout);
    onClose();
  }

  return (
    <Sheet title={t("seating.grid.title")} onClose={onClose}>
      <ScrollBody>
        <GridSizeStepper dimension="rows" grid={grid} onChange={setEditedGrid} />
        <GridSizeStepper dimension="cols" grid={grid} onChange={setEditedGrid} />
        <GridSummary layout={resizedLayout} studentCount={students.length} />
        {layout.seats.length > 0 && (
          <Footnote icon="information-circle-outline" text={t("seating.grid.resizeHint")} />
        )}
        <Button label={t("seating.grid.apply")} onPress={applyGrid} />
      </ScrollBody>
    </Sheet>
  );
}
