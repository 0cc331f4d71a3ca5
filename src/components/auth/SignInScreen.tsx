import { codeRequestSchema } from "@waymark/contract/auth";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSendCode } from "../../hooks/auth.hooks";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { unlockSession } from "../../session/biometric-lock";
import { usePreferencesStore } from "../../store/preferences.store";
import { spacing } from "../../theme";
import { ChoiceField } from "../form/ChoiceField";
import { TextField } from "../form/TextField";
import { Button } from "../ui/Button";
import { Footnote } from "../ui/Footnote";
import { IconButton } from "../ui/IconButton";
import { LinkButton } from "../ui/LinkButton";
import { Notice } from "../ui/Notice";
import { AttemptError } from "./AttemptError";
import { LanguageToggle } from "./LanguageToggle";
import { SignedOutNotice } from "./SignedOutNotice";
import { WelcomeFrame } from "./WelcomeFrame";

export function SignInScreen() {
  const { t } = useTranslation();
  const { channel, isBiometricUnlockOn } = usePreferencesStore();
  const form = useSchemaForm(codeRequestSchema, { privacyCode: "", channel });
  const sendCode = useSendCode();
  const [isCodeVisible, setIsCodeVisible] = useState(false);
  const [isHelpVisible, setIsHelpVisible] = useState(false);

  const submitForm = form.handleSubmit((request) => {
    if (!sendCode.isPending)
      sendCode.mutate(request, { onSuccess: () => router.push("/enter-code") });
  });

  return (
    <WelcomeFrame title={t("auth.signIn")} topBar={<LanguageToggle />}>
      <SignedOutNotice />
      <TextField
        control={form.control}
        name="privacyCode"
        label={t("auth.privacyCode")}
        hint={t("auth.privacyCodeHint")}
        icon="key-outline"
        secureTextEntry={!isCodeVisible}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
        trailingControl={
          <IconButton
            icon={isCodeVisible ? "eye-off-outline" : "eye-outline"}
            label={t(isCodeVisible ? "auth.hideCode" : "auth.showCode")}
            onPress={() => setIsCodeVisible(!isCodeVisible)}
          />
        }
      />
      <ChoiceField
        control={form.control}
        name="channel"
        label={t("auth.channel")}
        options={[
          { value: "sms", label: t("auth.sms"), icon: "chatbubble-outline" },
          { value: "email", label: t("auth.email"), icon: "mail-outline" },
        ]}
      />
      <AttemptError attempt={sendCode} />
      <Button label={t("auth.sendCode")} isPending={sendCode.isPending} onPress={submitForm} />
      {isBiometricUnlockOn && (
        <Button
          variant="secondary"
          icon="finger-print"
          label={t("biometrics.tryAgain")}
          onPress={unlockSession}
        />
      )}
      <LinkButton label={t("auth.noCode")} onPress={() => setIsHelpVisible(!isHelpVisible)} />
      {isHelpVisible && (
        <Notice
          tone="primary"
          icon="information-circle"
          title={t("auth.noCodeTitle")}
          text={t("auth.noCodeText")}
        />
      )}
      <View style={styles.privacy}>
        <Footnote icon="shield-checkmark-outline" text={t("auth.neverSold")} />
        <LinkButton
          label={t("auth.privacyNotice")}
          onPress={() => router.push("/privacy-notice")}
        />
      </View>
    </WelcomeFrame>
  );
}

const styles = StyleSheet.create({
  privacy: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.tiny,
    marginTop: "auto",
  },
});
