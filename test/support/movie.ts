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
