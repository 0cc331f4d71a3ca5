import { BATCH_KINDS } from "@waymark/contract/batches";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { openSendForm, SENT_KIND_ICONS } from "../sent/sent-kinds";
import { Button } from "../ui/Button";
import { MenuSheet } from "../ui/MenuSheet";
import { WrapRow } from "../ui/WrapRow";

export function ClassActions({ classId, className }: { classId: string; className: string }) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const params = { classId, name: className };
  return (
    <>
      <WrapRow>
        <Button
          isCompact
          variant="secondary"
          icon="paper-plane-outline"
          label={t("family.batches.send")}
          onPress={() => setIsMenuOpen(true)}
        />
        <Button
          isCompact
          variant="secondary"
          label={t("family.batches.history")}
          onPress={() => router.push({ pathname: "/sent/batches", params })}
        />
      </WrapRow>
      {isMenuOpen && (
        <MenuSheet
          title={t("family.batches.send")}
          items={BATCH_KINDS.map((kind) => ({
            icon: SENT_KIND_ICONS[kind],
            label: t(`family.kinds.${kind}.send`),
            description: t(`family.batches.audiences.${kind}`),
            onPress: () => openSendForm(kind, params),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
