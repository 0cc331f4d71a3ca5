import type { QueryKey } from "@tanstack/react-query";

import { EncryptedStorage } from "./encrypted-storage";
import { isReadExpired } from "./query-client";
import { createTaskQueue } from "./task-queue";

// Android gives async-storage 6 MB in total and cannot read back an entry over 2 MB.
const MAX_TOTAL_BYTES = 4_000_000;
const MAX_ENTRY_BYTES = 1_500_000;
const MAX_ENTRY_COUNT = 200;

const INDEX_NAME = "index";

export interface CachedRead {
  queryKey: QueryKey;
  data: unknown;
  readAt: number;
}

interface IndexEntry {
  name: string;
  byteCount: number;
  readAt: number;
}

const storage = new EncryptedStorage("reads");
const enqueueTask = createTaskQueue();

/** Newest first. Without its index the cache cannot be bounded, so a corrupt index wipes it. */
async function readIndex(): Promise<IndexEntry[]> {
  try {
    return (await storage.readValue<IndexEntry[]>(INDEX_NAME)) ?? [];
  } catch {
    await storage.wipeValues();
    return [];
  }
}

/** Stores the newest entries that are unexpired and fit the limits, and deletes the others. */
async function writeIndex(entries: IndexEntry[]): Promise<IndexEntry[]> {
  const keptEntries: IndexEntry[] = [];
  let totalBytes = 0;
  for (const entry of entries) {
    totalBytes += entry.byteCount;
    const fitsLimits = totalBytes <= MAX_TOTAL_BYTES && keptEntries.length < MAX_ENTRY_COUNT;
    if (fitsLimits && !isReadExpired(entry.readAt)) keptEntries.push(entry);
    else await storage.removeValue(entry.name);
  }
  await storage.writeCiphertext(INDEX_NAME, await storage.encryptValue(keptEntries));
  return keptEntries;
}

export function saveRead(name: string, read: CachedRead): Promise<void> {
  return enqueueTask(async () => {
    const otherEntries = (await readIndex()).filter((entry) => entry.name !== name);
    await storage.removeValue(name);
    const ciphertext = await storage.encryptValue(read);
    if (ciphertext.length > MAX_ENTRY_BYTES) return;
    await writeIndex([
      { name, byteCount: ciphertext.length, readAt: read.readAt },
      ...otherEntries,
    ]);
    await storage.writeCiphertext(name, ciphertext);
  });
}

export function removeRead(name: string): Promise<void> {
  return enqueueTask(() => storage.removeValue(name));
}

/** Every readable, unexpired entry. */
export async function loadReads(): Promise<CachedRead[]> {
  const reads = await enqueueTask(async () => {
    const storedEntries = await readIndex();
    // Pruning needs a write, and a full storage must still be readable.
    const entries = await writeIndex(storedEntries).catch(() => storedEntries);
    return Promise.all(
      entries.map(({ name }) => storage.readValue<CachedRead>(name).catch(() => undefined)),
    );
  });
  return (reads ?? []).flatMap((read) => (read && !isReadExpired(read.readAt) ? [read] : []));
}

export function wipeReads(): Promise<void> {
  return enqueueTask(() => storage.wipeValues());
}
