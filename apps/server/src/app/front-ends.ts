import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { failure } from '../base/http/http-error';

/** Build tools put a hash of the content in these files' names. */
const HASHED = /[\\/](assets|_expo)[\\/]/;

/** Serves each single-page app in `folder` under its own name, with its index for any path that is not a file. */
export async function serveFrontEnds(app: FastifyInstance, folder: string): Promise<void> {
  for (const name of ['manager', 'app']) {
    const prefix = `/${name}`;
    await app.register(
      async (scope) => {
        await scope.register(fastifyStatic, {
          root: path.join(folder, name),
          preCompressed: true,
          cacheControl: false,
          setHeaders(response, file) {
            const isHashed = HASHED.test(file.slice(folder.length));
            response.setHeader('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
          },
        });
        scope.setNotFoundHandler((request, reply) => {
          if (request.url === prefix) return reply.redirect(`${prefix}/`);
          if (!request.headers.accept?.includes('text/html')) throw failure(404, 'not_found');
          return reply.sendFile('index.html');
        });
      },
      { prefix },
    );
  }
  app.get('/', (_, reply) => reply.redirect('/manager/'));
}
