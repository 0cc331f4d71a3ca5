import type { GeneratedFile } from "@waymark/contract/common";

export interface SecretStore {
  getSecret: (name: string) => Promise<string | null>;
  setSecret: (name: string, value: string) => Promise<void>;
  deleteSecret: (name: string) => Promise<void>;
}

export type BiometricAvailability = "available" | "noHardware" | "notEnrolled" | "denied";
export type BiometricResult = "success" | "failed" | "denied";

export interface Biometrics {
  getAvailability: () => Promise<BiometricAvailability>;
  promptUser: (labels: { promptMessage: string; cancelLabel: string }) => Promise<BiometricResult>;
}

/** What the app needs from the phone. The entry point hands in an implementation. */
export interface DevicePorts {
  secretStore: SecretStore;
  biometrics: Biometrics;
  shareFile: (file: GeneratedFile) => Promise<void>;
  /** Removes the copies that `shareFile` left on the phone. */
  deleteSharedFiles: () => void;
  hideFromAppSwitcher: () => Promise<void>;
  /** Names this phone in the list of signed-in devices. */
  deviceName: string | undefined;
}

let installedPorts: DevicePorts | undefined;

export function installDevicePorts(ports: DevicePorts): void {
  installedPorts = ports;
}

export function getDevicePorts(): DevicePorts {
  if (!installedPorts) throw new Error("getDevicePorts was called before installDevicePorts");
  return installedPorts;
}
