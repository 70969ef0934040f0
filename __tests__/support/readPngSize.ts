export function readPngSize(bytes: Uint8Array) {
  const header = Buffer.from(bytes);
  const signature = header.toString('latin1', 1, 4);
  if (signature !== 'PNG') throw new Error(`Expected the signature PNG, received ${signature}`);
  return { width: header.readUInt32BE(16), height: header.readUInt32BE(20) };
}
