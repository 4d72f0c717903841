import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { Settings } from '../settings/settings';

export function securityHeaders(settings: Settings): FastifyHelmetOptions {
  const isSecure = settings.publicUrl?.startsWith('https:') ?? false;
  const mapData = ["'self'", 'data:', 'blob:'];
  // An outside style may keep its tiles, sprites and glyphs on any host.
  if (settings.map.source) mapData.push('https:', 'http:');
  return {
    contentSecurityPolicy: {
      directives: {
        connectSrc: mapData,
        imgSrc: mapData,
        fontSrc: mapData,
        workerSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: isSecure ? [] : null,
      },
    },
    // Tile hosts ask for the origin; a share token must not go with it.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: isSecure && { includeSubDomains: false },
    crossOriginOpenerPolicy: isSecure,
    originAgentCluster: isSecure,
  };
}
