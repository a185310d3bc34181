import { downloadPicture, uploadPicture } from '@guestlist/domain';
import { failure } from '../../base/http/http-error';
import { keepPicture, readPicture } from '../../core/pictures/picture-store';
import { preparePicture } from '../../core/pictures/prepare-picture';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';

export function pictureRoutes(router: Router, { db, now }: Services): void {
  router.serve(uploadPicture, async ({ eventId, query, body }) => {
    const picture = await preparePicture(body, query.use);
    return { id: await keepPicture(db, eventId, picture, now()), width: picture.width, height: picture.height };
  });

  router.serve(downloadPicture, async ({ params, reply }) => {
    const picture = await readPicture(db, params.pictureId);
    if (!picture) throw failure(404, 'not_found');
    reply.type(picture.type).header('cache-control', 'private, max-age=31536000, immutable');
    return picture.bytes;
  });
}
