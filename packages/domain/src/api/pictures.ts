import * as v from 'valibot';
import { producers } from '../model/roles';
import { endpoint } from './endpoint';

export const pictureUses = ['cover', 'logo', 'plan'] as const;
export type PictureUse = (typeof pictureUses)[number];

export const uploadPicture = endpoint({
  method: 'POST',
  path: '/events/:eventId/pictures',
  summary: 'Keep a JPEG, PNG or WebP picture, resized for its use and without its metadata',
  access: producers,
  query: v.object({ use: v.picklist(pictureUses) }),
  body: 'bytes',
  response: v.object({ id: v.string(), width: v.number(), height: v.number() }),
});

export const downloadPicture = endpoint({
  method: 'GET',
  path: '/pictures/:pictureId',
  summary: 'A picture, for anyone who has its id. It never changes',
  access: 'anyone',
  response: 'file',
});

export function picturePath(pictureId: string): string {
  return `/pictures/${pictureId}`;
}
