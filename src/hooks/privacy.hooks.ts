import { privacyApi } from "../api/privacy.api";
import { useFileShare } from "./useFileShare";
import { useRead } from "./useRead";
import { useWrite } from "./useWrite";

export const useDevices = () => useRead(privacyApi.listDevices, {});

export const useSignOutDevice = () => useWrite(privacyApi.signOutDevice);

export const useExportData = () => useFileShare(privacyApi.exportData);

export const useRequestDeletion = () =>
  useWrite(privacyApi.requestDeletion, { refetchScreen: false });
