import { meEndpoints } from "@waymark/contract/me";

import { defineRoute } from "../../http/route";
import { getMe, setBiometricEnabled, setLocale } from "./me.queries";

export const meRoutes = [
  defineRoute(meEndpoints.getMe, ({ actor }) => getMe(actor)),

  defineRoute(meEndpoints.updateMe, async ({ actor, body }) => {
    if (body.locale) await setLocale(actor, body.locale);
    if (body.biometricEnabled !== undefined)
      await setBiometricEnabled(actor, body.biometricEnabled);
    return getMe(actor);
  }),
];
