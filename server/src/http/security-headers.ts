import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { STYLESHEET_CSP_SOURCE } from '../pages/stylesheet.js';

export const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      styleSrc: [STYLESHEET_CSP_SOURCE],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
});

/** A cached pull would be a stale one, and the other responses hold tokens or codes. */
export const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};
