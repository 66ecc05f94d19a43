import { expect, test } from 'vitest';
import { headerWithoutLocation } from './videoLocation';

function box(type, content) {
  const bytes = Buffer.from(`size${type}${content}`, 'latin1');
  bytes.writeUInt32BE(bytes.length);
  return bytes;
}

const patchOf = (file) =>
  headerWithoutLocation(
    async (offset, length) => file.subarray(offset, offset + length),
    file.length,
  );

test.each([
  ['©xyz+30.2672-097.7431/', '©xyz+00.0000-000.0000/'],
  ['data-33.8688+151.2093+058.120/ v1.2', 'data-00.0000+000.0000+000.000/ v1.2'],
])('zeroes %s in a header that follows the pictures', async (held, cleaned) => {
  const before = Buffer.concat([box('ftyp', 'isom'), box('mdat', 'pictures')]);
  const { offset, bytes } = await patchOf(Buffer.concat([before, box('moov', held)]));
  expect(offset).toBe(before.length);
  expect(Buffer.from(bytes)).toEqual(box('moov', cleaned));
});

test('leaves another kind of file alone', async () => {
  expect(
    await patchOf(Buffer.from('\x1aE\xdf\xa3 a WebM file, which has no boxes', 'latin1')),
  ).toBeNull();
});
