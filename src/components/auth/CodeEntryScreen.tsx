import { OTP_LENGTH, OTP_LIFETIME_MINUTES, otpSchema } from "@waymark/contract/auth";
import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import * as z from "zod";

import { useSendCode, useVerifyCode } from "../../hooks/auth.hooks";
import { useCountdown } from "../../hooks/useCountdown";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useSignInStore } from "../../store/sign-in.store";
import { typography } from "../../theme";
import { goBack } from "../../utils/navigation";
import { TextField } from "../form/TextField";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { AttemptError } from "./AttemptError";
import { formatCountdown, useRetryWait } from "./useRetryWait";
import { WelcomeFrame } from "./WelcomeFrame";

const RESEND_DELAY_MS = 60_000;
const formSchema = z.object({ otp: otpSchema });

export function CodeEntryScreen() {
  const { t } = useTranslation();
  const sentCode = useSignInStore((state) => state.sentCode);
  const form = useSchemaForm(formSchema, { otp: "" });
  const verifyCode = useVerifyCode();
  const resendCode = useSendCode();
  const isLocked = useRetryWait(verifyCode) > 0;
  const resendWaitSeconds = useCountdown((sentCode?.sentAt ?? 0) + RESEND_DELAY_MS);

  if (!sentCode) return verifyCode.isIdle ? <Redirect href="/sign-in" /> : null;
  const { privacyCode, channel } = sentCode;

  const clearOtp = () => form.resetField("otp");
  const submitForm = form.handleSubmit(({ otp }) => {
    if (verifyCode.isPending) return;
    verifyCode.mutate(
      { privacyCode, otp },
      { onError: ({ status }) => status !== undefined && clearOtp() },
    );
  });

  // No `maxLength`: it would cut a pasted "123 456" or a whole message before the digits are read.
  function handleChangeText(text: string): void {
    const otp = text.replace(/\D/g, "").slice(0, OTP_LENGTH);
    form.setValue("otp", otp);
    if (otp.length === OTP_LENGTH) void submitForm();
  }

  return (
    <WelcomeFrame
      title={t("auth.enterCode")}
      topBar={
        <IconButton variant="onBar" icon="arrow-back" label={t("common.back")} onPress={goBack} />
      }
    >
      <AppText>{t(`auth.codeSent.${channel}`, { minutes: OTP_LIFETIME_MINUTES })}</AppText>
      <TextField
        control={form.control}
        name="otp"
        label={t("auth.otp")}
        onChangeText={handleChangeText}
        editable={!isLocked}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.digits}
      />
      <AttemptError
        attempt={resendCode.submittedAt > verifyCode.submittedAt ? resendCode : verifyCode}
      />
      <Button
        label={t("auth.signIn")}
        isPending={verifyCode.isPending}
        disabled={isLocked}
        onPress={submitForm}
      />
      <Button
        variant="secondary"
        label={
          resendWaitSeconds > 0 && !isLocked
            ? t("auth.resendIn", { time: formatCountdown(resendWaitSeconds) })
            : t("auth.resend")
        }
        isPending={resendCode.isPending}
        disabled={isLocked || resendWaitSeconds > 0}
        onPress={() => resendCode.mutate({ privacyCode, channel }, { onSuccess: clearOtp })}
      />
    </WelcomeFrame>
  );
}

const styles = StyleSheet.create({
  digits: {
    fontFamily: typography.figure.fontFamily,
    fontSize: typography.figure.fontSize,
    letterSpacing: 10,
    textAlign: "center",
  },
});
