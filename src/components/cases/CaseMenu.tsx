import type { CaseSummary } from "@waymark/contract/cases";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { openCaseMeetingForm } from "../meetings/meeting-links";
import { MenuSheet } from "../ui/MenuSheet";
import type { CaseLifecycle } from "./useCaseLifecycle";

interface Props {
  studentCase: CaseSummary;
  lifecycle: CaseLifecycle;
  onClose: () => void;
}

export function CaseMenu({ studentCase, lifecycle, onClose }: Props) {
  const { t } = useTranslation();
  const { studentId, studentName, status, ownerId } = studentCase;
  const isOwner = ownerId === useMe().id;
  return (
    <MenuSheet
      title={studentName}
      onClose={onClose}
      items={[
        {
          icon: "person",
          label: t("attention.seeProfile"),
          onPress: () => router.push(`/students/${studentId}`),
        },
        status !== "closed" && {
          icon: "chatbubbles",
          label: t("meetings.log"),
          onPress: () => openCaseMeetingForm(studentCase),
        },
        isOwner && status === "monitoring" && { icon: "arrow-undo", ...lifecycle.stopMonitoring },
      ]}
    />
  );
}
