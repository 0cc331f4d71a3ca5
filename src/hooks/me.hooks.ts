import { useQuery } from "@tanstack/react-query";
import type { Me } from "@waymark/contract/me";
import { createContext, use } from "react";

import { meApi } from "../api/me.api";
import { buildReadOptions } from "./read-options";
import { toRead } from "./useRead";
import { useWrite } from "./useWrite";

export const MeContext = createContext<Me | null>(null);

/** The signed-in user. The signed-in layout loads it once for every screen. */
export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error("useMe was called outside MeContext");
  return me;
}

export const useMeRead = () => toRead(useQuery(buildReadOptions(meApi.getMe, {})));

export const useUpdateMe = () => useWrite(meApi.updateMe);
