import { parseMediaKey } from '@footlight/domain';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaVault, StoredFile } from '../../../server/src/ports';

export class LocalMediaVault implements MediaVault {
  readonly state: { files: Record<string, StoredFile> } = { files: {} };

  constructor(readonly folder: string) {}

  async put(key: string, base64: string): Promise<void> {
    if (!parseMediaKey(key)) throw new Error('Not a media key');
    const content = Buffer.from(base64, 'base64');
    const { fileTypeFromBuffer } = await import('file-type');
    const contentType = (await fileTypeFromBuffer(content))?.mime ?? 'application/octet-stream';
    await mkdir(path.dirname(path.join(this.folder, key)), { recursive: true });
    await writeFile(path.join(this.folder, key), content);
    this.state.files[key] = { bytes: content.length, contentType, durationSeconds: null };
  }

  async describe(key: string): Promise<StoredFile | null> {
    return this.state.files[key] ?? null;
  }

  async keys(): Promise<string[]> {
    return Object.keys(this.state.files);
  }

  async delete(key: string): Promise<void> {
    if (!parseMediaKey(key)) return;
    Reflect.deleteProperty(this.state.files, key);
    await rm(path.join(this.folder, key), { force: true });
  }

  async deleteAllOf(ownerId: string): Promise<void> {
    const owned = (await this.keys()).filter((key) => parseMediaKey(key)?.ownerId === ownerId);
    await Promise.all(owned.map((key) => this.delete(key)));
  }
}
