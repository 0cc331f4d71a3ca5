import { LOCALES } from "@waymark/contract/locale";
import { useTranslation } from "react-i18next";

import { useMe, useUpdateMe } from "../../hooks/me.hooks";
import { LOCALE_NAMES } from "../../i18n/i18n";
import { setLocale } from "../../session/locale";
import { joinDetails } from "../../utils/format";
import { getInitials } from "../../utils/names";
import { BiometricSetting } from "../biometrics/BiometricSetting";
import { PrivacySettings } from "../privacy/PrivacySettings";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { OptionRow } from "../ui/OptionRow";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Screen } from "../ui/Screen";
import { ScrollBody } from "../ui/ScrollBody";
import { SectionHeader } from "../ui/SectionHeader";
import { confirmSignOut } from "./confirm-sign-out";

export function SettingsScreen() {
  const { t, i18n } = useTranslation();
  const me = useMe();
  const updateMe = useUpdateMe();

  return (
    <Screen title={t("settings.title")}>
      <ScrollBody>
        <RowGroup>
          <Row
            title={me.displayName}
            subtitle={joinDetails(t(`common.roles.${me.role}`), me.school.name)}
            leading={<Avatar text={getInitials(me.displayName)} />}
          />
        </RowGroup>
        <SectionHeader title={t("settings.language")} />
        <RowGroup role="radiogroup" aria-label={t("settings.language")}>
          {LOCALES.map((locale) => (
            <OptionRow
              key={locale}
              role="radio"
              title={LOCALE_NAMES[locale]}
              isChecked={i18n.language === locale}
              write={updateMe}
              onPress={() =>
                updateMe.sendRequest({ body: { locale } }, { onSuccess: () => setLocale(locale) })
              }
            />
          ))}
        </RowGroup>
        <BiometricSetting />
        <PrivacySettings />
        <Button
          variant="secondary"
          icon="log-out-outline"
          label={t("settings.signOut")}
          onPress={confirmSignOut}
        />
      </ScrollBody>
    </Screen>
  );
}
