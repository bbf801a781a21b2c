import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const open = { config: { access: 'guest' } } as const;

/** Serves the app's web build under /app/. Every address but an asset's is one of its screens. */
export async function serveWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDir,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });
  for (const path of ['/', '/app']) app.get(path, open, (_, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/assets/*', open, (request, reply) =>
    // Their names hold a hash of their content.
    reply.sendFile(`assets/${request.params['*']}`, { maxAge: '1y', immutable: true }),
  );
  app.get('/app/*', open, (_, reply) => reply.sendFile('index.html'));
}
