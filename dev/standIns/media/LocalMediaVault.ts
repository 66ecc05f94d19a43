import { parseMediaKey } from '@footlight/domain';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaVault, StoredFile } from '../../../server/src/ports';
import { describeContent } from './describeContent';

export class LocalMediaVault implements MediaVault {
  /** A deleted file stays as null, so that its key isn't used again. */
  readonly state: {
    files: Record<string, StoredFile | null>;
    uploadedAtMs: Record<string, number>;
  } = { files: {}, uploadedAtMs: {} };

  constructor(readonly folder: string) {}

  /** Takes base64 as well, which is how another process sends a file. */
  async put(key: string, content: Buffer | string): Promise<void> {
    if (!parseMediaKey(key)) throw new Error('Not a media key');
    const bytes = typeof content === 'string' ? Buffer.from(content, 'base64') : content;
    await mkdir(path.dirname(path.join(this.folder, key)), { recursive: true });
    await writeFile(path.join(this.folder, key), bytes);
    this.state.files[key] = await describeContent(bytes);
    this.state.uploadedAtMs[key] = Date.now();
  }

  async describe(key: string): Promise<StoredFile | null> {
    return this.state.files[key] ?? null;
  }

  async wasDeleted(key: string): Promise<boolean> {
    return this.state.files[key] === null;
  }

  async keys(): Promise<string[]> {
    return Object.keys(this.state.files).filter((key) => this.state.files[key]);
  }

  async list(
    prefix: string,
    startAfter: string,
    limit: number,
  ): Promise<{ key: string; uploadedAtMs: number }[]> {
    return (await this.keys())
      .filter((key) => key.startsWith(prefix) && key > startAfter)
      .sort()
      .slice(0, limit)
      .map((key) => ({ key, uploadedAtMs: this.state.uploadedAtMs[key] ?? Date.now() }));
  }

  async delete(key: string): Promise<void> {
    if (!parseMediaKey(key) || !this.state.files[key]) return;
    this.state.files[key] = null;
    await rm(path.join(this.folder, key), { force: true });
  }

  async deleteAllOf(ownerId: string): Promise<void> {
    const owned = (await this.keys()).filter((key) => parseMediaKey(key)?.ownerId === ownerId);
    await Promise.all(owned.map((key) => this.delete(key)));
  }
}
