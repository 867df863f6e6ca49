import { normalizeIP } from '@fastify/rate-limit';

import { requestActivation, requestSignIn, verifyEmailCode } from './authService.js';
import {
  EMAIL_CODE_LENGTH,
  isEmailAddress,
  normalizeActivationCode,
  normalizeEmail,
} from '../../../domain/auth.js';
import { ValidationError } from '../../errors.js';
import { buildObjectSchema, buildTextSchema } from '../../http/schemas.js';

// Both lengths leave room for the spaces and hyphens that normalizing removes.
const codeSchema = buildTextSchema(100);
const emailSchema = buildTextSchema(300);
const otpSchema = { type: 'string', pattern: `^[0-9]{${EMAIL_CODE_LENGTH}}$` };

const headersSchema = {
  type: 'object',
  properties: {
    'x-installation-id': {
      type: 'string',
      maxLength: 100,
      description: 'What the lockout counts by. Defaults to the client address.',
    },
  },
};

function describeAttempt({ headers, ip, now }) {
  const client = { installationId: headers['x-installation-id'], clientAddress: normalizeIP(ip) };
  return { client, now };
}

function parseEmail(text) {
  const email = normalizeEmail(text);
  if (!isEmailAddress(email)) {
    throw new ValidationError(`email must be one e-mail address, received ${JSON.stringify(text)}`);
  }
  return email;
}

export function registerAuthRoutes(server, dependencies) {
  const { repositories } = dependencies;

  server.post('/auth/activate', {
    config: { accessPolicy: 'public' },
    schema: {
      summary: 'Check an activation code and send an e-mail code',
      description:
        'Returns 204, or 400 `code_unknown`, `code_used` or `code_expired`. The refusal that starts a lockout has `Retry-After`.',
      headers: headersSchema,
      body: buildObjectSchema({ code: codeSchema, email: emailSchema }, ['code', 'email']),
    },
    async handler(request, reply) {
      await requestActivation(dependencies, describeAttempt(request), {
        code: normalizeActivationCode(request.body.code),
        email: parseEmail(request.body.email),
      });
      return reply.code(204).send();
    },
  });

  server.post('/auth/sign-in', {
    config: { accessPolicy: 'public' },
    schema: {
      summary: 'Send an e-mail code to an existing account',
      description: 'Returns 204, whether or not the address has an account.',
      headers: headersSchema,
      body: buildObjectSchema({ email: emailSchema }, ['email']),
    },
    async handler(request, reply) {
      await requestSignIn(dependencies, describeAttempt(request), parseEmail(request.body.email));
      return reply.code(204).send();
    },
  });

  server.post('/auth/verify', {
    config: { accessPolicy: 'public' },
    schema: {
      summary: 'Exchange an e-mail code for a session',
      description:
        'Returns `{ token, member }`, or 400 `otp_invalid`. After an activation it consumes the activation code, or returns 400 `code_used` or `code_expired`.',
      headers: headersSchema,
      body: buildObjectSchema({ email: emailSchema, otp: otpSchema }, ['email', 'otp']),
    },
    handler: (request) =>
      verifyEmailCode(repositories, describeAttempt(request), {
        email: parseEmail(request.body.email),
        otp: request.body.otp,
      }),
  });
}
