import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const open = { config: { access: 'guest' } } as const;

/** Serves the app's web build under /app/. Every address but an asset's is one of its screens. */
export async function serveWebApp(
  app: FastifyInstance,
  { webDir }: { webDir: string },
): Promise<void> {
  app.addHook('onRequest', async (_, reply) => void reply.removeHeader('content-security-policy'));
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // It would break an installation that is tried out over plain HTTP.
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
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
