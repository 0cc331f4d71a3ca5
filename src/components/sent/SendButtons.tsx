import type { BatchKind } from "@waymark/contract/batches";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { WrapRow } from "../ui/WrapRow";
import { openSendForm, SENT_KIND_ICONS } from "./sent-kinds";

interface Props {
  kinds: readonly BatchKind[];
  studentId: string;
  name: string;
  caseId?: string;
}

export function SendButtons({ kinds, ...params }: Props) {
  const { t } = useTranslation();
  return (
    <WrapRow>
      {kinds.map((kind) => (
        <Button
          key={kind}
          variant="secondary"
          icon={SENT_KIND_ICONS[kind]}
          label={t(`family.kinds.${kind}.send`)}
          onPress={() => openSendForm(kind, params)}
        />
      ))}
    </WrapRow>
  );
}
