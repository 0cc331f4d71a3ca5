import { isStaffRole } from "@waymark/contract/common";
import { Stack } from "expo-router";
import { useTranslation } from "react-i18next";

import { MeContext, useMeRead } from "../../hooks/me.hooks";
import { signOut } from "../../session/session";
import { useSessionStore } from "../../store/session.store";
import { BiometricOffer } from "../biometrics/BiometricOffer";
import { Button } from "../ui/Button";
import { ReadFallback } from "../ui/ReadFallback";
import { WelcomeFrame } from "../auth/WelcomeFrame";
import { AppStack } from "./AppStack";

function RoleStack() {
  const { t } = useTranslation();
  const read = useMeRead();
  const me = read.data;
  if (!me) {
    return (
      <WelcomeFrame title={t("auth.opening")}>
        <ReadFallback read={read} />
        <Button variant="secondary" label={t("settings.signOut")} onPress={signOut} />
      </WelcomeFrame>
    );
  }
  return (
    <MeContext value={me}>
      <AppStack>
        <Stack.Screen name="index" />
        <Stack.Protected guard={me.role === "student"}>
          <Stack.Screen name="(student)" />
        </Stack.Protected>
        <Stack.Protected guard={me.role === "parent"}>
          <Stack.Screen name="(parent)" />
        </Stack.Protected>
        <Stack.Protected guard={isStaffRole(me.role)}>
          <Stack.Screen name="(staff)" />
        </Stack.Protected>
        <Stack.Protected guard={me.role === "counsellor"}>
          <Stack.Screen name="(counsellor)" />
        </Stack.Protected>
      </AppStack>
      <BiometricOffer />
    </MeContext>
  );
}

/** Unmounts every screen as soon as the session ends, before the navigator has moved on. */
export function SignedInLayout() {
  const session = useSessionStore((state) => state.session);
  return session && <RoleStack />;
}
