import AsyncStorage from "@react-native-async-storage/async-storage";
import { toByteArray } from "base64-js";
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
} from "expo-crypto";

import { getDevicePorts } from "../device/ports";

/** JSON values in async-storage, under hashed names, encrypted with a key in the secret store. */
export class EncryptedStorage {
  private encryptionKey: AESEncryptionKey | undefined;

  constructor(private readonly namespace: string) {}

  /** Resolves to undefined for a missing value, and rejects for a corrupt one. */
  async readValue<Value>(name: string): Promise<Value | undefined> {
    const stored = await AsyncStorage.getItem(await this.getStorageKey(name));
    if (stored === null) return undefined;
    // On Android `fromCombined` accepts only bytes, although its type also allows base64.
    const sealedData = AESSealedData.fromCombined(toByteArray(stored));
    const plaintext = await aesDecryptAsync(sealedData, await this.getEncryptionKey());
    return JSON.parse(new TextDecoder().decode(plaintext)) as Value;
  }

  async encryptValue(value: unknown): Promise<string> {
    const plaintext = new TextEncoder().encode(JSON.stringify(value));
    const sealedData = await aesEncryptAsync(plaintext, await this.getEncryptionKey());
    return sealedData.combined("base64");
  }

  async writeCiphertext(name: string, ciphertext: string): Promise<void> {
    await AsyncStorage.setItem(await this.getStorageKey(name), ciphertext);
  }

  async removeValue(name: string): Promise<void> {
    await AsyncStorage.removeItem(await this.getStorageKey(name));
  }

  /** Deletes the key and the values. Either is enough, so one failing does not stop the other. */
  async wipeValues(): Promise<void> {
    this.encryptionKey = undefined;
    await Promise.allSettled([
      getDevicePorts().secretStore.deleteSecret(this.getSecretName()),
      AsyncStorage.getAllKeys().then((keys) =>
        AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(`${this.namespace}:`))),
      ),
    ]);
  }

  private getSecretName(): string {
    return `${this.namespace}-key`;
  }

  private async getStorageKey(name: string): Promise<string> {
    return `${this.namespace}:${await digestStringAsync(CryptoDigestAlgorithm.SHA256, name)}`;
  }

  private async getEncryptionKey(): Promise<AESEncryptionKey> {
    this.encryptionKey ??= await this.loadOrCreateKey();
    return this.encryptionKey;
  }

  private async loadOrCreateKey(): Promise<AESEncryptionKey> {
    const { secretStore } = getDevicePorts();
    const storedKey = await secretStore.getSecret(this.getSecretName());
    if (storedKey) return AESEncryptionKey.import(storedKey, "hex");
    const newKey = await AESEncryptionKey.generate();
    await secretStore.setSecret(this.getSecretName(), await newKey.encoded("hex"));
    return newKey;
  }
}
