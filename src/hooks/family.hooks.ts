import { familyApi } from "../api/family.api";
import { useRead } from "./useRead";

export const useChildren = () => useRead(familyApi.listChildren, {});
