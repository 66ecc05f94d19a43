import type { StoredFile } from '../../../server/src/ports';

function findBox(boxes: Buffer | undefined, type: string): Buffer | undefined {
  for (let at = 0; boxes && at + 16 <= boxes.length;) {
    const isLarge = boxes.readUInt32BE(at) === 1;
    const size = isLarge ? Number(boxes.readBigUInt64BE(at + 8)) : boxes.readUInt32BE(at);
    if (size < 8) break;
    if (boxes.toString('latin1', at + 4, at + 8) === type)
      return boxes.subarray(at + (isLarge ? 16 : 8), at + size);
    at += size;
  }
  return undefined;
}

/** music-metadata times an MP4 or MOV by its sound, and a silent clip has none. */
function movieHeaderSeconds(content: Buffer): number {
  const header = findBox(findBox(content, 'moov'), 'mvhd');
  if (!header || header.length < 32) return 0;
  return header[0] === 1
    ? Number(header.readBigUInt64BE(24)) / header.readUInt32BE(20)
    : header.readUInt32BE(16) / header.readUInt32BE(12);
}

async function videoSeconds(content: Buffer, mimeType: string): Promise<number | null> {
  const { parseBuffer } = await import('music-metadata');
  const seconds =
    movieHeaderSeconds(content) ||
    (await parseBuffer(content, { mimeType }).catch(() => null))?.format.duration;
  return seconds && Number.isFinite(seconds) ? seconds : null;
}

export async function describeContent(content: Buffer): Promise<StoredFile> {
  const { fileTypeFromBuffer } = await import('file-type');
  const contentType = (await fileTypeFromBuffer(content))?.mime ?? 'application/octet-stream';
  const durationSeconds = contentType.startsWith('video/')
    ? await videoSeconds(content, contentType)
    : null;
  return { bytes: content.length, contentType, durationSeconds };
}
