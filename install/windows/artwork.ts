import fs from 'node:fs/promises';
import path from 'node:path';
import { encode } from 'bmp-ts';
import pngToIco from 'png-to-ico';
import sharp from 'sharp';

const MARK = 'apps/manager/public/icon.svg';
/** Twice the size of the installer's side panel, for sharp screens. */
const SIDE = { width: 328, height: 628 };
const WINE_RED = '#7A1626';

const mark = (size: number): Promise<Buffer> => sharp(MARK).resize(size).png().toBuffer();

/** The icon and the installer's side panel, drawn from the manager's own mark. */
export async function writeArtwork(folder: string): Promise<void> {
  await fs.writeFile(path.join(folder, 'icon.ico'), await pngToIco(await Promise.all([16, 32, 48, 256].map(mark))));
  const panel = sharp({ create: { ...SIDE, channels: 4, background: WINE_RED } }).composite([
    { input: await mark(240) },
  ]);
  // From RGBA to the encoder's ABGR.
  const data = (await panel.raw().toBuffer()).swap32();
  await fs.writeFile(path.join(folder, 'side.bmp'), encode({ ...SIDE, data, bitPP: 24 }).data);
}
