import { EncryptedStorage } from "./encrypted-storage";
import { createTaskQueue } from "./task-queue";

/** Separate from the read cache, because drafts outlive an expired session. */
const storage = new EncryptedStorage("drafts");
const enqueueTask = createTaskQueue();

export function saveDraft(draftKey: string, values: unknown): Promise<void> {
  return enqueueTask(async () =>
    storage.writeCiphertext(draftKey, await storage.encryptValue(values)),
  );
}

export function loadDraft<Values>(draftKey: string): Promise<Values | undefined> {
  return enqueueTask(() => storage.readValue<Values>(draftKey));
}

export function removeDraft(draftKey: string): Promise<void> {
  return enqueueTask(() => storage.removeValue(draftKey));
}

export function wipeDrafts(): Promise<void> {
  return enqueueTask(() => storage.wipeValues());
}
