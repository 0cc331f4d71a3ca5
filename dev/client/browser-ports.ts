import type { BiometricAvailability, BiometricResult, DevicePorts } from "../../src/device/ports";
import { type BiometricMode, getBiometricMode } from "./biometric-mode";

const BIOMETRIC_BEHAVIOUR: Record<
  BiometricMode,
  { availability: BiometricAvailability; result?: BiometricResult }
> = {
  absent: { availability: "noHardware", result: "failed" },
  succeed: { availability: "available", result: "success" },
  fail: { availability: "available", result: "failed" },
  refused: { availability: "available", result: "denied" },
  unanswered: { availability: "available" },
  notEnrolled: { availability: "notEnrolled", result: "failed" },
};

const getBehaviour = () => BIOMETRIC_BEHAVIOUR[getBiometricMode()];
const getSecretKey = (name: string) => `dev:secret:${name}`;

/** Stand-ins for what a browser lacks. localStorage is not a secure store. */
export const browserPorts: DevicePorts = {
  secretStore: {
    getSecret: (name) => Promise.resolve(localStorage.getItem(getSecretKey(name))),
    setSecret: (name, value) => Promise.resolve(localStorage.setItem(getSecretKey(name), value)),
    deleteSecret: (name) => Promise.resolve(localStorage.removeItem(getSecretKey(name))),
  },
  biometrics: {
    getAvailability: () => Promise.resolve(getBehaviour().availability),
    promptUser: () =>
      new Promise((resolve) => {
        const { result } = getBehaviour();
        if (result) resolve(result);
      }),
  },
  shareFile: ({ fileName, mediaType, base64 }) => {
    Object.assign(document.createElement("a"), {
      href: `data:${mediaType};base64,${base64}`,
      download: fileName,
    }).click();
    return Promise.resolve();
  },
  deleteSharedFiles: () => undefined,
  hideFromAppSwitcher: () => Promise.resolve(),
  deviceName: "Browser",
};
