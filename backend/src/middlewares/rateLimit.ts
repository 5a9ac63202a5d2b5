import type { IncomingMessage } from 'node:http';
import type { RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import proxyAddr from 'proxy-addr';
import { getRateLimit, type RateLimitName } from '../config/rateLimits';
import type { Settings } from '../config/settings';
import type { RelayContext } from '../context';
import { RelayError } from '../utils/relayError';

/** Some proxies forward `192.0.2.1:5000` or `[2001:db8::1]:5000`. */
const ADDRESS_WITH_PORT = /^(?:([\d.]+)|\[(.+)\]):\d+$/;

/**
 * The returned function gives the rate limit key of a request or an upgrade: the nearest address
 * that is not in TRUST_PROXY, or its /56 subnet for IPv6.
 */
export function createClientKeyResolver(settings: Settings): (request: IncomingMessage) => string {
  const isTrustedProxy = proxyAddr.compile(settings.TRUST_PROXY);
  return request => {
    // The address is undefined if the client has already disconnected.
    const address: string | undefined = proxyAddr(request, isTrustedProxy);
    return ipKeyGenerator(address?.replace(ADDRESS_WITH_PORT, '$1$2') ?? '');
  };
}

export function createRateLimiter({ settings }: RelayContext, name: RateLimitName): RequestHandler {
  return rateLimit({
    ...getRateLimit(name, settings.RATE_LIMIT_SCALE),
    keyGenerator: createClientKeyResolver(settings),
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new RelayError('rate_limited')),
  });
}
