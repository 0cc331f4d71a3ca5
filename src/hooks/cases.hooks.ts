import { casesApi } from "../api/cases.api";
import { useRead } from "./useRead";
import { useWrite } from "./useWrite";

export const useCases = () => useRead(casesApi.listCases, {});

export const useCase = (id: string) => useRead(casesApi.getCase, { params: { id } });

export const useOpenCase = () => useWrite(casesApi.openCase, { refetchScreen: false });

export const useChangeCaseStatus = () => useWrite(casesApi.changeCaseStatus);

export const useCloseCase = () => useWrite(casesApi.closeCase);

export const useTakeOverCase = () => useWrite(casesApi.takeOverCase);
