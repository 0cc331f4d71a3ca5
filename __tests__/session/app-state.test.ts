import { queryClient } from "../../src/offline/query-client";
import { setLocale } from "../../src/session/locale";
import { signOut, startSession } from "../../src/session/session";
import { selectChild, useChildStore } from "../../src/store/child.store";
import { useSessionStore } from "../../src/store/session.store";
import { buildSession, setUpPhone } from "../../test-utils/phone";

const phone = setUpPhone();

beforeEach(() => startSession(buildSession()));

test("signing out forgets the chosen child", async () => {
  selectChild(crypto.randomUUID());

  await signOut();

  expect(useChildStore.getState().selectedChildId).toBeNull();
});

test("a change of language marks every read for a refetch", async () => {
  await phone.loadResults("student", { items: [] });

  await setLocale("tr");

  expect(queryClient.getQueryCache().findAll({ stale: true })).toHaveLength(1);
});

test("a destroyed Android activity leaves no session in memory for the next one", () => {
  phone.destroyActivity();

  expect(useSessionStore.getState()).toMatchObject({ status: "starting", session: null });
});
