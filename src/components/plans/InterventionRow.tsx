import type { Intervention } from "@waymark/contract/plans";
import type { ReactNode } from "react";

import { tones } from "../../theme";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";
import { describeSource } from "./plan-text";

interface Props {
  intervention: Intervention;
  isAuthor: boolean;
  trailingControl?: ReactNode;
}

export function InterventionRow({ intervention, isAuthor, trailingControl }: Props) {
  return (
    <Row
      title={intervention.text}
      subtitle={describeSource(intervention, isAuthor)}
      leading={<Icon name="checkmark-circle" size={24} color={tones.success.color} />}
      trailingControl={trailingControl}
    />
  );
}
