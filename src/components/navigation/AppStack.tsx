import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { colors } from "../../theme";

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.page } };

/** Every screen draws its own header. */
export function AppStack({ children }: { children?: ReactNode }) {
  return <Stack screenOptions={SCREEN_OPTIONS}>{children}</Stack>;
}
