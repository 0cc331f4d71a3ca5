import type { AttentionItem } from "@waymark/contract/attention";
import { router } from "expo-router";
import { useState } from "react";

import { joinDetails } from "../../utils/format";
import { getInitials } from "../../utils/names";
import { buildRiskPill } from "../risk/risk-text";
import { Avatar } from "../ui/Avatar";
import { Row } from "../ui/Row";
import { describeBriefly, describeInLines } from "./attention-text";
import { AttentionMenu } from "./AttentionMenu";
import { SetAsideDateSheet } from "./SetAsideDateSheet";

interface Props {
  item: AttentionItem;
  isCompact?: boolean;
}

/** Opens the guidance actions for a counsellor, and the profile for a teacher. */
export function AttentionRow({ item, isCompact }: Props) {
  const [openSheet, setOpenSheet] = useState<"menu" | "date" | null>(null);
  const { studentId, displayName, guidance } = item;
  const pill = buildRiskPill(item);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <Row
        title={joinDetails(displayName, item.className)}
        subtitle={isCompact ? describeBriefly(item) : describeInLines(item)}
        leading={<Avatar text={getInitials(displayName)} tone={pill.tone} />}
        pill={pill}
        onPress={() => (guidance ? setOpenSheet("menu") : router.push(`/students/${studentId}`))}
      />
      {openSheet === "menu" && (
        <AttentionMenu item={item} onChooseDate={() => setOpenSheet("date")} onClose={closeSheet} />
      )}
      {openSheet === "date" && <SetAsideDateSheet item={item} onClose={closeSheet} />}
    </>
  );
}
