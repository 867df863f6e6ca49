import cors from '@fastify/cors';

import { startSmtpReceiver } from './startSmtpReceiver.js';
import { buildProductionServer } from '../../server/buildProductionServer.js';
import { readSettings } from '../../server/settings.js';

/** Starts the production server, with a local SMTP receiver and the CORS that the preview needs. */
export async function startDevelopmentApi({ databaseUrl, host, port, onMail }) {
  const smtpReceiver = await startSmtpReceiver(onMail);
  const server = await buildProductionServer(
    readSettings({
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpReceiver.smtpUrl,
      MAIL_FROM: 'Fourfold <fourfold@example.com>',
      LOG_LEVEL: 'warn',
    }),
  );
  server.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Retry-After'],
    maxAge: 600,
  });
  server.addHook('onClose', () => smtpReceiver.close());
  await server.listen({ host, port });
  return server;
}
