import express, { type Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import helmet from 'helmet';
import type { Config } from '../config';

// Files here have a hash in their name.
const IMMUTABLE = /^\/(_expo\/static|assets)\//;
const GOOGLE = 'https://accounts.google.com/gsi/';

/** For everything that a browser renders or runs. API replies go without, to stay small. */
export function pageHeaders({ publicUrl, googleClientIds }: Config) {
  const isHttps = publicUrl?.startsWith('https:') ?? false;
  const google = googleClientIds.length > 0 ? [GOOGLE] : [];
  return helmet({
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'", ...google],
        styleSrc: ["'self'", "'unsafe-inline'", ...google],
        connectSrc: ["'self'", 'blob:', 'data:', ...google],
        frameSrc: google.length > 0 ? google : ["'none'"],
        workerSrc: ["'self'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    // Google's button opens a window that must answer this one, and checks the page's origin.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
  });
}

export function createWebsite(folder: string): Router {
  const files = expressStaticGzip(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      redirect: false,
      // Expo keeps a library's assets under its path, which may pass through a dotted folder.
      dotfiles: 'allow',
      setHeaders(response) {
        const isImmutable = IMMUTABLE.test(response.req.url ?? '');
        const policy = isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache';
        response.setHeader('cache-control', policy);
      },
    },
  });

  const router = express.Router();
  router.get('/{*path}', files, (request, response, next) => {
    // Scripts and images accept `*/*`, and must get a 404 rather than a page.
    if (!request.get('accept')?.includes('text/html')) return next();
    request.url = '/index.html';
    files(request, response, next);
  });
  return router;
}
