import type { AttentionItem } from "@waymark/contract/attention";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useDeleteSetAside } from "../../hooks/attention.hooks";
import { joinDetails } from "../../utils/format";
import { type MenuItem, MenuSheet } from "../ui/MenuSheet";
import { useSetAside } from "./useSetAside";

interface Props {
  item: AttentionItem;
  onChooseDate: () => void;
  onClose: () => void;
}

export function AttentionMenu({ item, onChooseDate, onClose }: Props) {
  const { t } = useTranslation();
  const { write, setAsideUntil } = useSetAside(item);
  const deleteSetAside = useDeleteSetAside();
  const { studentId, displayName: name, guidance } = item;
  const caseId = guidance?.caseId;
  const params = { studentId, name };

  const navigationItems: MenuItem[] = [
    {
      icon: "person",
      label: t("attention.seeProfile"),
      description: joinDetails(...item.reasons),
      onPress: () => router.push(`/students/${studentId}`),
    },
    {
      icon: "chatbubbles",
      label: t("meetings.log"),
      onPress: () =>
        router.push({ pathname: "/meetings/new", params: caseId ? { ...params, caseId } : params }),
    },
    {
      icon: "folder-open",
      label: t(caseId ? "attention.seeCase" : "attention.openCase"),
      onPress: () => router.push(caseId ? `/cases/${caseId}` : { pathname: "/cases/new", params }),
    },
  ];

  const setAsideItems: MenuItem[] = [
    {
      icon: "time",
      tone: "neutral",
      label: t("attention.setAsideUntilDate"),
      description: t("attention.setAsideUntilDateHint"),
      write,
      onPress: onChooseDate,
    },
    {
      icon: "trending-down",
      tone: "neutral",
      label: t("attention.setAsideUntilWorse"),
      write,
      onPress: () => setAsideUntil(null),
    },
  ];

  const bringBackItem: MenuItem = {
    icon: "arrow-undo",
    tone: "success",
    label: t("attention.bringBack"),
    write: deleteSetAside,
    onPress: () =>
      deleteSetAside.sendRequest(
        { params: { id: studentId } },
        { successMessage: t("attention.broughtBack", { name }) },
      ),
  };

  return (
    <MenuSheet
      title={joinDetails(name, item.className)}
      items={navigationItems.concat(guidance?.setAside ? bringBackItem : setAsideItems)}
      onClose={onClose}
    />
  );
}
