import type { PictureUse } from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { pictureErrors } from '@guestlist/messages/picture-errors';
import type { Sharp } from 'sharp';
import { HttpError } from '../../base/http/http-error';

/** JPEG or PNG, since PDFs, mail programs and WhatsApp's previews all take those. */
export interface Picture {
  type: string;
  width: number;
  height: number;
  bytes: Buffer;
}

const MOST_MEGAPIXELS = 70;
const QUALITIES = [80, 60, 40, 20];
/** A cover must stay light enough for WhatsApp's preview, and a logo for the guest's page. */
const SIZES = {
  cover: { width: 1440, height: 1440, bytes: 300_000 },
  logo: { width: 420, height: 160, bytes: 30_000 },
  plan: { width: 2400, height: 2400, bytes: 800_000 },
};

function refusal(status: number, code: keyof typeof pictureErrors.en): HttpError {
  return new HttpError(status, (language) => ({
    code,
    message: translator(pictureErrors, language)(code, { megapixels: MOST_MEGAPIXELS }),
  }));
}

async function encode(resized: Sharp, use: PictureUse, [quality, ...lower]: number[]): Promise<Picture> {
  const encoded =
    use === 'logo'
      ? resized.clone().png({ palette: true, quality })
      : resized.clone().flatten({ background: 'white' }).jpeg({ mozjpeg: true, quality });
  const { data: bytes, info } = await encoded.toBuffer({ resolveWithObject: true });
  if (bytes.length > SIZES[use].bytes && lower.length > 0) return encode(resized, use, lower);
  return { type: `image/${info.format}`, width: info.width, height: info.height, bytes };
}

/** Upright, resized and encoded afresh, which leaves all metadata behind. Sharp does the work on other threads. */
export async function preparePicture(upload: Buffer, use: PictureUse): Promise<Picture> {
  // Loaded on first use: most runs of the server never need it.
  const { default: sharp } = await import('sharp');
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`) });
  try {
    const picture = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    const given = await picture.metadata();
    if (given.width * given.height > MOST_MEGAPIXELS * 1e6) throw refusal(413, 'picture_too_large');
    const { width, height } = SIZES[use];
    return await encode(picture.resize({ width, height, fit: 'inside', withoutEnlargement: true }), use, QUALITIES);
  } catch (error) {
    throw error instanceof HttpError ? error : refusal(400, 'picture_unreadable');
  }
}
