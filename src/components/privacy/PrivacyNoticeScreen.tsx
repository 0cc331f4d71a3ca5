import { AUDIT_RETENTION_DAYS, DELETION_DEADLINE_DAYS } from "@waymark/contract/privacy";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Screen } from "../ui/Screen";
import { ScrollBody } from "../ui/ScrollBody";
import { SectionHeader } from "../ui/SectionHeader";

const SECTIONS = ["stored", "seen", "ai", "phone", "log", "choices"] as const;

export function PrivacyNoticeScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("auth.privacyNotice")}>
      <ScrollBody>
        {SECTIONS.map((section) => (
          <Fragment key={section}>
            <SectionHeader title={t(`privacy.notice.${section}.title`)} />
            <Card>
              <AppText>
                {t(`privacy.notice.${section}.text`, {
                  logDays: AUDIT_RETENTION_DAYS,
                  deletionDays: DELETION_DEADLINE_DAYS,
                })}
              </AppText>
            </Card>
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}
