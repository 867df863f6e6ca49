import rateLimit, { normalizeIP } from '@fastify/rate-limit';

import { MINUTE_MS } from '../../domain/dates.js';
import { TooManyRequestsError } from '../errors.js';

const MAX_TRACKED_CLIENT_COUNT = 50_000;

export async function registerRateLimit(server, rateLimitPerMinute) {
  await server.register(rateLimit, {
    max: rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    cache: MAX_TRACKED_CLIENT_COUNT,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    keyGenerator: (request) => request.account?.id ?? normalizeIP(request.ip),
    errorResponseBuilder: (request, { max, ttl }) =>
      new TooManyRequestsError(
        'rate_limited',
        `More than ${max} requests in one minute`,
        Math.ceil(ttl / 1000),
      ),
  });
}
