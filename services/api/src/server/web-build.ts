import { fileURLToPath } from 'node:url';
import type { RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';

const WEB_BUILD_DIR = fileURLToPath(new URL('../../../../apps/mobile/dist', import.meta.url));
/** Expo puts a digest of the content in each name but the entry page's. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]*$/;

/** Serves the app's web build, from its `.br` and `.gz` files where the client takes them. */
export function webBuild(folder = WEB_BUILD_DIR): RequestHandler {
  const serveFile = expressStaticGzip(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      // Exported assets keep pnpm's `.pnpm` folder in their paths.
      dotfiles: 'allow',
      cacheControl: false,
      setHeaders: (response, path) => {
        const lasting = HASHED_NAME.test(path);
        response.setHeader(
          'Cache-Control',
          lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    },
  });
  return (request, response, next) => {
    if (request.path.startsWith('/api/')) next();
    else void serveFile(request, response, next);
  };
}
