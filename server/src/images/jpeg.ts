/** Each scan of a progressive JPEG is a pass over the whole picture. Encoders write about ten. */
const MOST_SCANS = 300;
const SCAN_MARKER = Buffer.from([0xff, 0xda]);
const PROGRESSIVE_FRAME = 0xffc2;

export function hasTooManyScans(jpeg: Buffer): boolean {
  let at = 0;
  for (let scans = 0; scans <= MOST_SCANS && at >= 0; scans++) at = jpeg.indexOf(SCAN_MARKER, at + 1);
  return at >= 0;
}

/** Fewer than the channels when a progressive JPEG keeps its colour at a lower resolution. */
export function progressiveSamplesPerPixel(jpeg: Buffer, channels: number): number {
  for (let at = 2; jpeg[at] === 0xff && at + 22 < jpeg.length; at += 2 + jpeg.readUInt16BE(at + 2)) {
    if (jpeg.readUInt16BE(at) !== PROGRESSIVE_FRAME) continue;
    const factors = Array.from({ length: channels }, (_, channel) => jpeg.readUInt8(at + 11 + 3 * channel));
    const samples = factors.map((factor) => (factor >> 4) * (factor & 0x0f));
    return samples.reduce((sum, count) => sum + count) / Math.max(1, ...samples);
  }
  return channels;
}
