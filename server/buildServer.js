import Fastify, { LogController } from 'fastify';

import { registerRoutes } from './features/registerRoutes.js';
import { registerAccessControl } from './http/accessControl.js';
import { registerErrorHandlers, sendError, sendParserError } from './http/errorHandlers.js';
import { registerGracefulShutdown } from './http/gracefulShutdown.js';
import { registerJsonBodyParser } from './http/jsonBodies.js';
import { LOG_FILTER_OPTIONS, registerRequestLogging } from './http/logging.js';
import { registerRateLimit } from './http/rateLimit.js';
import { registerSecurityHeaders } from './http/securityHeaders.js';
import { registerValidation } from './http/validation.js';
import { createNoticeSender } from './mail/createNoticeSender.js';

const MAX_JSON_BODY_BYTES = 256 * 1024;

/**
 * logger holds Pino options, and the optional onRoute receives each route's options. The returned
 * server is not yet ready, so callers can add plugins.
 */
export async function buildServer({
  repositories,
  mailer,
  clock,
  logger,
  trustProxy,
  rateLimitPerMinute,
  onRoute,
}) {
  const server = Fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    clientErrorHandler: sendParserError,
    exposeHeadRoutes: false,
    frameworkErrors: sendError,
    logController: new LogController({ disableRequestLogging: true }),
    logger: { ...logger, ...LOG_FILTER_OPTIONS },
    // registerGracefulShutdown sends that 503 as { code, message }.
    return503OnClosing: false,
    trustProxy,
  });
  const noticeSender = createNoticeSender(mailer, server.log);
  server.addHook('onClose', () => noticeSender.waitForPendingNotices());

  registerSecurityHeaders(server);
  registerRequestLogging(server);
  registerJsonBodyParser(server);
  registerValidation(server);
  registerErrorHandlers(server);
  registerGracefulShutdown(server);
  registerAccessControl(server, { repositories, clock });
  await registerRateLimit(server, rateLimitPerMinute);

  if (onRoute) {
    server.addHook('onRoute', onRoute);
  }
  registerRoutes(server, { repositories, mailer, noticeSender, clock });
  return server;
}
