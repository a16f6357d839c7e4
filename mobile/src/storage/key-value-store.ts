/** The part of AsyncStorage that the app uses. */
export interface KeyValueBackend {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
  setItem(key: string, value: string): Promise<void>;
}

/** One account's preferences, drafts and small caches, as JSON values. */
export class KeyValueStore {
  private readonly prefix: string;

  constructor(
    private readonly backend: KeyValueBackend,
    userId: string,
  ) {
    this.prefix = `${userId}:`;
  }

  async readAll(): Promise<Record<string, unknown>> {
    const entries = await this.backend.multiGet(await this.listStorageKeys());
    return Object.fromEntries(
      entries.map(([key, json]) => [key.slice(this.prefix.length), JSON.parse(json ?? 'null')]),
    );
  }

  /** null removes the key. */
  write(key: string, value: unknown): Promise<void> {
    return value === null
      ? this.backend.multiRemove([this.prefix + key])
      : this.backend.setItem(this.prefix + key, JSON.stringify(value));
  }

  async clear(): Promise<void> {
    await this.backend.multiRemove(await this.listStorageKeys());
  }

  private async listStorageKeys(): Promise<string[]> {
    return (await this.backend.getAllKeys()).filter((key) => key.startsWith(this.prefix));
  }
}
