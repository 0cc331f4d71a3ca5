import { careerPreferencesSchema, type InterestRatings } from "@waymark/contract/careers";
import { INTEREST_AREAS } from "@waymark/contract/results";
import { useTranslation } from "react-i18next";

import { useResetPreferences, useSavePreferences } from "../../hooks/careers.hooks";
import { useMe } from "../../hooks/me.hooks";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { goBack } from "../../utils/navigation";
import { FormScreen } from "../form/FormScreen";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Footnote } from "../ui/Footnote";
import { RatingField } from "./RatingField";

const NEUTRAL_RATINGS: InterestRatings = {
  realistic: 3,
  investigative: 3,
  artistic: 3,
  social: 3,
  enterprising: 3,
  conventional: 3,
};

export function TuneForm({ storedRatings }: { storedRatings: InterestRatings | null }) {
  const { t } = useTranslation();
  const params = { id: useMe().id };
  const form = useSchemaForm(careerPreferencesSchema, {
    ratings: storedRatings ?? NEUTRAL_RATINGS,
  });
  const saveWrite = useSavePreferences();
  const resetWrite = useResetPreferences();

  function leaveForm(): void {
    // Drops unsaved changes, so that leaving does not ask about them.
    form.reset();
    goBack();
  }

  function resetRatings(): Promise<void> {
    return resetWrite.sendRequest(
      { params },
      { successMessage: t("careers.tune.resetMessage"), onSuccess: leaveForm },
    );
  }

  return (
    <FormScreen
      title={t("careers.tune.title")}
      form={form}
      write={saveWrite}
      buildRequest={(body) => ({ params, body })}
      submitLabel={t("careers.tune.submit")}
      successMessage={t("careers.tune.savedMessage")}
    >
      <AppText role="heading" variant="title">
        {t("careers.tune.question")}
      </AppText>
      <AppText variant="caption">{t("careers.tune.explanation")}</AppText>
      {storedRatings && (
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t("careers.tune.reset")}
          write={resetWrite}
          onPress={resetRatings}
        />
      )}
      {INTEREST_AREAS.map((area) => (
        <RatingField key={area} control={form.control} area={area} />
      ))}
      <Footnote text={t("careers.visibility")} />
    </FormScreen>
  );
}
