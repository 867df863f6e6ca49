import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { readPeakRssMib } from './readPeakRssMib.js';
import { waitUntil } from './waitUntil.js';
import { readServerNodeArguments } from '../server/nodeArguments.js';

const ENTRY_PATH = path.join(import.meta.dirname, '../../server/index.js');

function encodePayload(payload) {
  if (payload === undefined || payload instanceof FormData) {
    return { body: payload };
  }
  return {
    body: typeof payload === 'string' ? payload : JSON.stringify(payload),
    contentHeaders: { 'content-type': 'application/json' },
  };
}

async function sendHttpRequest(origin, { method, url, payload, headers }) {
  const { body, contentHeaders } = encodePayload(payload);
  const response = await fetch(`${origin}${url}`, {
    method,
    body,
    headers: { ...contentHeaders, ...headers },
  });
  const rawPayload = Buffer.from(await response.arrayBuffer());
  return {
    statusCode: response.status,
    headers: Object.fromEntries(response.headers),
    rawPayload,
    json: () => JSON.parse(rawPayload),
  };
}

/** Runs server/index.js on a free loopback port, with the variables of environment. */
export async function startServerProcess(environment) {
  const child = spawn(process.execPath, [...readServerNodeArguments(), ENTRY_PATH], {
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      MAIL_FROM: 'fourfold@example.com',
      RATE_LIMIT_PER_MINUTE: '1000000',
      ...environment,
    },
  });
  const exit = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => {
      output += chunk;
    });
  }

  const origin = await waitUntil(() => {
    if (child.exitCode !== null) {
      throw new Error(`server/index.js exited with code ${child.exitCode}: ${output}`);
    }
    return /listening at (http:[^"]+)"/.exec(output)?.[1];
  });

  return {
    origin,
    readPeakRssMib: () => readPeakRssMib(child.pid),
    /** Mirrors Fastify's inject over HTTP, so that createApiCaller accepts this server. */
    inject: (request) => sendHttpRequest(origin, request),
    /** Resolves, once the process has ended, to its exitCode and its stdout and stderr. */
    async stop(signal) {
      child.kill(signal);
      const [exitCode] = await exit;
      return { exitCode, output };
    },
  };
}
