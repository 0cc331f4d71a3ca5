import { profileApi } from "../api/profile.api";
import { studentsApi } from "../api/students.api";
import { useRead } from "./useRead";

export const useStudents = () => useRead(studentsApi.listStudents, {});

export const useRiskHistory = (id: string) => useRead(studentsApi.listRisk, { params: { id } });

export const useResults = (id: string) => useRead(studentsApi.listResults, { params: { id } });

export const useProfile = (id: string) => useRead(profileApi.getProfile, { params: { id } });
