import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { ServerSettings } from '../settings';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Whether a browser may render or run the response. */
    isWebContent?: boolean;
  }
}

/** Helmet's other headers only protect content, and would add a tenth to the cost of a sync. */
const DATA_HEADERS = {
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

const HTTPS_HEADERS = { 'strict-transport-security': 'max-age=31536000' };

// @fastify/helmet would parse this configuration again for each request.
const setWebContentHeaders = helmet({
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // react-native-web writes its style sheet at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
});

export function registerSecurityHeaders(app: FastifyInstance, settings: ServerSettings): void {
  const isHttps = settings.publicUrl.startsWith('https:');
  app.addHook('onRequest', (request, reply, done) => {
    if (isHttps) reply.headers(HTTPS_HEADERS);
    if (request.routeOptions.config.isWebContent) {
      setWebContentHeaders(request.raw, reply.raw, () => done());
      return;
    }
    reply.headers(DATA_HEADERS);
    done();
  });
}
