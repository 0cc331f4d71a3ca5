import AsyncStorage from "@react-native-async-storage/async-storage";
import { CHANNELS } from "@waymark/contract/auth";
import { localeSchema } from "@waymark/contract/locale";
import * as z from "zod";
import { create } from "zustand";

const STORAGE_KEY = "preferences";

/** Settings of this install. They are stored unencrypted, so they hold nothing personal. */
const preferencesSchema = z.object({
  locale: localeSchema.nullable().default(null),
  channel: z.enum(CHANNELS).default("email"),
  /** The iOS keychain outlives an uninstall and this flag does not, which exposes leftovers. */
  hasSavedSession: z.boolean().default(false),
  isBiometricUnlockOn: z.boolean().default(false),
  draftOwnerId: z.string().nullable().default(null),
});
type Preferences = z.infer<typeof preferencesSchema>;

export const usePreferencesStore = create<Preferences>(() => preferencesSchema.parse({}));

/** Unreadable preferences become the defaults, which lead to sign-in. */
export async function loadPreferences(): Promise<void> {
  const preferences = await AsyncStorage.getItem(STORAGE_KEY)
    .then((json) => preferencesSchema.parse(JSON.parse(json ?? "{}")))
    .catch(usePreferencesStore.getInitialState);
  usePreferencesStore.setState(preferences);
}

/** Applies the changes at once, and resolves to whether they were also stored. */
export function savePreferences(changes: Partial<Preferences>): Promise<boolean> {
  usePreferencesStore.setState(changes);
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(usePreferencesStore.getState())).then(
    () => true,
    () => false,
  );
}
