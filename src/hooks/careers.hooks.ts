import type { OccupationSummary } from "@waymark/contract/careers";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { careersApi } from "../api/careers.api";
import { useMe } from "./me.hooks";
import { useRead } from "./useRead";
import { useWrite } from "./useWrite";

export const useCareers = (id: string) => useRead(careersApi.listCareers, { params: { id } });

export const useCareer = (id: string, occupationCode: string) =>
  useRead(careersApi.getCareer, { params: { id, occupationCode } });

export const useSavePreferences = () => useWrite(careersApi.savePreferences);

export const useResetPreferences = () => useWrite(careersApi.resetPreferences);

/** Saves or removes an occupation for the signed-in student. `isSaved` changes on the tap. */
export function useSavedToggle({ occupationCode, saved }: OccupationSummary) {
  const { t } = useTranslation();
  const { id } = useMe();
  const write = useWrite(careersApi.updateCareer);
  const [requestedValue, setRequestedValue] = useState(saved);

  function toggleSaved(): Promise<void> {
    setRequestedValue(!saved);
    return write.sendRequest(
      { params: { id, occupationCode }, body: { saved: !saved } },
      { successMessage: t(saved ? "careers.removedMessage" : "careers.savedMessage") },
    );
  }

  return { write, toggleSaved, isSaved: write.isPending ? requestedValue : saved };
}
