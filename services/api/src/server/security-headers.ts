import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** A local server is opened over plain http from phones on the LAN, so it asks for no HTTPS. */
export function securityHeaders(local: boolean): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // Helmet's defaults for these two allow any https host.
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Every address in our pages is relative, so there is nothing to upgrade.
        upgradeInsecureRequests: null,
      },
    },
    // The operator's other subdomains are not ours to rule on.
    strictTransportSecurity: !local && { includeSubDomains: false },
    crossOriginOpenerPolicy: !local && { policy: 'same-origin-allow-popups' },
    originAgentCluster: !local,
  });
}
