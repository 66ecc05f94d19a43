function box(type, ...parts) {
  const content = Buffer.concat([Buffer.alloc(4), Buffer.from(type), ...parts]);
  content.writeUInt32BE(content.length);
  return content;
}

/** The headers of a silent MP4 of that length. It has no frames to play. */
export function movieHeaders(seconds) {
  const header = Buffer.alloc(100);
  header.writeUInt32BE(1000, 12);
  header.writeUInt32BE(seconds * 1000, 16);
  return Buffer.concat([
    box('ftyp', Buffer.from('isom\0\0\0\0isommp42')),
    box('mdat', Buffer.alloc(64)),
    box('moov', box('mvhd', header)),
  ]);
}

function element(id, ...parts) {
  const content = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(id, 'hex'), Buffer.from([0x80 | content.length]), content]);
}

/** The same for WebM: its document type, then a segment's time scale and duration. */
export function webmHeaders(seconds) {
  const milliseconds = Buffer.alloc(8);
  milliseconds.writeDoubleBE(seconds * 1000);
  const info = element(
    '1549a966',
    element('2ad7b1', Buffer.from('0f4240', 'hex')),
    element('4489', milliseconds),
  );
  return Buffer.concat([
    element('1a45dfa3', element('4282', Buffer.from('webm'))),
    element('18538067', info),
  ]);
}
