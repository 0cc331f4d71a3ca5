import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";

import { useSessionStore } from "../../store/session.store";
import { ConfirmDialog } from "../ui/ConfirmDialog";
import { AppStack } from "./AppStack";

export function RootLayout() {
  const status = useSessionStore((state) => state.status);
  return (
    <>
      <StatusBar style="light" />
      <AppStack>
        <Stack.Protected guard={status === "signedIn"}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={status === "locked"}>
          <Stack.Screen name="unlock" />
        </Stack.Protected>
        <Stack.Protected guard={status === "signedOut"}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="enter-code" />
        </Stack.Protected>
      </AppStack>
      <ConfirmDialog />
    </>
  );
}
