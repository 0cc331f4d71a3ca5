import { classesApi } from "../api/classes.api";
import { useRead } from "./useRead";

export const useClasses = () => useRead(classesApi.listClasses, {});

export const useClass = (id: string) => useRead(classesApi.getClass, { params: { id } });
