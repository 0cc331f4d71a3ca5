export const BIOMETRIC_MODES = [
  "absent",
  "succeed",
  "fail",
  "refused",
  "notEnrolled",
  "unanswered",
] as const;
export type BiometricMode = (typeof BIOMETRIC_MODES)[number];

/** In localStorage, so that the mode survives the reload that stands for a launch. */
export const BIOMETRIC_MODE_KEY = "dev:biometric-mode";

export function getBiometricMode(): BiometricMode {
  return (
    BIOMETRIC_MODES.find((mode) => mode === localStorage.getItem(BIOMETRIC_MODE_KEY)) ?? "absent"
  );
}

export function setBiometricMode(mode: BiometricMode): void {
  localStorage.setItem(BIOMETRIC_MODE_KEY, mode);
}
