import { promisify } from 'node:util';
import { constants, crc32, deflateRawSync, gzip } from 'node:zlib';

/** The long start of several answers that differ only in their ends. It is compressed once for all of them. */
export class SharedStart {
  private readonly bytes: Buffer;
  private compressed: Promise<{ start: Buffer; crc: number }> | undefined;

  constructor(text: string) {
    this.bytes = Buffer.from(text);
  }

  get length(): number {
    return this.bytes.length;
  }

  endingWith(end: string): Buffer {
    return Buffer.concat([this.bytes, Buffer.from(end)]);
  }

  /** The start is a gzip stream that was flushed and left open. The end adds its last block and its trailer (RFC 1952). */
  async gzipEndingWith(end: string): Promise<Buffer> {
    const options = { level: 3, finishFlush: constants.Z_SYNC_FLUSH };
    this.compressed ??= promisify(gzip)(this.bytes, options).then((start) => ({ start, crc: crc32(this.bytes) }));
    const { start, crc } = await this.compressed;
    const trailer = Buffer.alloc(8);
    trailer.writeUInt32LE(crc32(end, crc), 0);
    trailer.writeUInt32LE(this.length + Buffer.byteLength(end), 4);
    return Buffer.concat([start, deflateRawSync(end), trailer]);
  }
}
