import type { Survey, SurveyWindow } from "@waymark/contract/surveys";

import { surveysApi } from "../api/surveys.api";
import { addListFallback } from "./list-fallback";
import { usePagedRead, useRead } from "./useRead";
import { type Audience, useSend } from "./useSend";
import { useWrite } from "./useWrite";

export const useReceivedSurveys = () => usePagedRead(surveysApi.listReceivedSurveys, { query: {} });

export const useSurveys = (studentId: string) =>
  usePagedRead(surveysApi.listSurveys, { params: { id: studentId }, query: {} });

export const useSurvey = (id: string) => useRead(surveysApi.getSurvey, { params: { id } });

export const useReceivedSurvey = (id: string) =>
  addListFallback<Survey>(useSurvey(id), surveysApi.listReceivedSurveys.endpoint, id);

export const useSendSurvey = (audience: Audience) =>
  useSend<SurveyWindow>(audience, surveysApi.createSurvey, surveysApi.createClassSurveys);

export const useUpdateSurvey = () => useWrite(surveysApi.updateSurvey);

export const useDeleteSurvey = () => useWrite(surveysApi.deleteSurvey, { refetchScreen: false });

export const useAnswerSurvey = () => useWrite(surveysApi.answerSurvey);
