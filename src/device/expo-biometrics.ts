import * as LocalAuthentication from "expo-local-authentication";

import type { Biometrics } from "./ports";

export const expoBiometrics: Biometrics = {
  async getAvailability() {
    if (!(await LocalAuthentication.hasHardwareAsync())) {
      // iOS also reports no hardware once Face ID is refused, but still names the sensor.
      const sensorTypes = await LocalAuthentication.supportedAuthenticationTypesAsync();
      return sensorTypes.length > 0 ? "denied" : "noHardware";
    }
    return (await LocalAuthentication.isEnrolledAsync()) ? "available" : "notEnrolled";
  },

  async promptUser(labels) {
    // Families often share a phone's passcode, so the fallback is Waymark's own sign-in.
    const result = await LocalAuthentication.authenticateAsync({
      ...labels,
      disableDeviceFallback: true,
      fallbackLabel: "",
    }).catch(() => undefined);
    if (result?.success) return "success";
    return result?.error === "not_available" ? "denied" : "failed";
  },
};
