import type { BatchKind } from "@waymark/contract/batches";
import { router } from "expo-router";

import type { Audience } from "../../hooks/useSend";
import type { IconName } from "../ui/Icon";

export const SENT_KIND_ICONS: Record<BatchKind, IconName> = {
  task: "checkbox-outline",
  alert: "notifications-outline",
  survey: "phone-portrait-outline",
};

/** `name` is the student's or the class's, for the form's header. */
export function openSendForm(kind: BatchKind, params: Audience & { name: string }): void {
  router.push({ pathname: `/sent/${kind}s/new`, params });
}
