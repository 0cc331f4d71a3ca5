import { loadDraft, saveDraft } from "../../src/offline/drafts";
import { expireSession, signOut, startSession } from "../../src/session/session";
import { buildSession, setUpPhone } from "../../test-utils/phone";

const DRAFT = { notes: "Spoke about mornings at home." };
const phone = setUpPhone();

beforeEach(async () => {
  await startSession(buildSession());
  await saveDraft("meeting", DRAFT);
});

test("a draft is stored encrypted", async () => {
  const [, ciphertext] = Object.entries(await phone.dumpStorage()).find(([key]) =>
    key.startsWith("drafts:"),
  );

  expect(ciphertext + Buffer.from(ciphertext, "base64")).not.toContain("mornings");
});

test("a draft survives an expired session when the same user signs in again", async () => {
  await expireSession();
  await startSession(buildSession());

  expect(await loadDraft("meeting")).toEqual(DRAFT);
});

test("another user's sign-in wipes drafts", async () => {
  await expireSession();
  await startSession(buildSession({ userId: crypto.randomUUID() }));

  expect(await loadDraft("meeting")).toBeUndefined();
});

test("signing out wipes drafts", async () => {
  await signOut();
  await startSession(buildSession());

  expect(await loadDraft("meeting")).toBeUndefined();
});
