export type ReadBytes = (offset: number, length: number) => Promise<Uint8Array<ArrayBuffer>>;

export interface Patch {
  offset: number;
  bytes: Uint8Array<ArrayBuffer>;
}

// ISO 6709, as iOS and Android cameras write it: +30.2672-097.7431+149.000/
const POSITION = /[+-]\d{1,2}\.\d+[+-]\d{1,3}\.\d+(?:[+-][\d.]+)?/g;
const ZERO = '0'.charCodeAt(0);

const textOf = (bytes: Uint8Array): string =>
  Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');

/** An MP4's or MOV's header with any position zeroed. Its length is kept, since the header points at offsets in the file. */
export async function headerWithoutLocation(
  read: ReadBytes,
  fileSize: number,
): Promise<Patch | null> {
  for (let offset = 0; offset + 16 <= fileSize;) {
    const head = await read(offset, 16);
    const view = new DataView(head.buffer, head.byteOffset);
    // A size of 1 is followed by a 64-bit one, and 0 means the rest of the file.
    const size =
      view.getUint32(0) === 1 ? view.getUint32(12) : view.getUint32(0) || fileSize - offset;
    if (size < 8) return null;
    if (textOf(head.subarray(4, 8)) === 'moov') {
      const bytes = await read(offset, size);
      for (const { 0: position, index } of textOf(bytes).matchAll(POSITION)) {
        for (const digit of position.matchAll(/\d/g)) bytes[index + digit.index] = ZERO;
      }
      return { offset, bytes };
    }
    offset += size;
  }
  return null;
}
