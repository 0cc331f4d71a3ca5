import { useTranslation } from "react-i18next";

import type { SignInAttempt } from "../../hooks/auth.hooks";
import { Notice } from "../ui/Notice";
import { formatCountdown, useRetryWait } from "./useRetryWait";

export function AttemptError({ attempt }: { attempt: SignInAttempt }) {
  const { t } = useTranslation();
  const waitSeconds = useRetryWait(attempt);
  const { error } = attempt;
  if (!error) return null;
  if (!error.retryAfterSeconds) return <Notice tone="danger" title={error.message} />;
  if (waitSeconds === 0) return null;
  return (
    <Notice
      tone="danger"
      icon="time"
      title={error.message}
      text={t("auth.tryAgainIn", { time: formatCountdown(waitSeconds) })}
    />
  );
}
