import { familyApi } from "../api/family.api";
import { useRead } from "./useRead";

export const useChildren = () => useRead(familyApi.listChildren, {});

export const useLinkedParents = (studentId: string) =>
  useRead(familyApi.listLinkedParents, { params: { id: studentId } });
