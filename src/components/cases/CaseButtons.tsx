import { listClosingBlockers } from "@waymark/contract/case-closing";
import type { Case } from "@waymark/contract/cases";

import { useMe } from "../../hooks/me.hooks";
import { Button } from "../ui/Button";
import { WrapRow } from "../ui/WrapRow";
import type { CaseLifecycle } from "./useCaseLifecycle";

interface Props {
  studentCase: Case;
  lifecycle: CaseLifecycle;
  onClosingBlocked: () => void;
}

/** The next steps that the user can take with the case. */
export function CaseButtons({ studentCase, lifecycle, onClosingBlocked }: Props) {
  const isOwner = studentCase.ownerId === useMe().id;
  if (studentCase.status === "closed") return <Button variant="secondary" {...lifecycle.reopen} />;
  if (!isOwner) return <Button {...lifecycle.takeOver} />;

  const isOpen = studentCase.status === "open";
  const isBlocked = listClosingBlockers(studentCase).length > 0;
  return (
    <WrapRow>
      <Button
        {...lifecycle.close}
        variant={isOpen ? "secondary" : "primary"}
        onPress={isBlocked ? onClosingBlocked : lifecycle.close.onPress}
      />
      {isOpen && <Button {...lifecycle.startMonitoring} />}
    </WrapRow>
  );
}
