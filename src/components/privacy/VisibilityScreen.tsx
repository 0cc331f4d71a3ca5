import { isStaffRole } from "@waymark/contract/common";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { Footnote } from "../ui/Footnote";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Screen } from "../ui/Screen";
import { ScrollBody } from "../ui/ScrollBody";

export function VisibilityScreen() {
  const { t } = useTranslation();
  const { role } = useMe();
  const records = t(`privacy.visibility.${isStaffRole(role) ? "staff" : role}`, {
    returnObjects: true,
  });
  return (
    <Screen title={t("privacy.whoSees")}>
      <ScrollBody>
        <RowGroup>
          {records.map(({ record, readers }) => (
            <Row key={record} title={record} subtitle={readers} />
          ))}
          <Row title={t("privacy.contacts")} subtitle={t("privacy.contactsReaders")} />
        </RowGroup>
        <Footnote icon="shield-checkmark-outline" text={t("auth.neverSold")} />
      </ScrollBody>
    </Screen>
  );
}
