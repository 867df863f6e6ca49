import { randomUUID } from 'node:crypto';

import { buildTestServer } from '../fakeApi/buildTestServer.js';

/** Maps each registered route's name, such as "GET /labs/:id", to its Fastify route options. */
export async function getRegisteredRoutes(repositories) {
  const routesByName = {};
  const { server } = await buildTestServer(repositories, {
    onRoute(route) {
      routesByName[`${route.method} ${route.url}`] = route;
    },
  });
  await server.ready();
  await server.close();
  return routesByName;
}

export function getAuthorizedCaller(route, { member, coach }) {
  return ['coach', 'assignedCoach'].includes(route.config.accessPolicy) ? coach : member;
}

function toParameterText(value) {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

/** Appends fields to a URLSearchParams or FormData. An array repeats its name. */
function appendFields(target, fields = {}) {
  for (const [name, values = []] of Object.entries(fields)) {
    for (const value of [values].flat()) {
      target.append(name, value instanceof Blob ? value : toParameterText(value));
    }
  }
  return target;
}

/** Sends a request to routeName as caller. A body that has a `file` is sent as a multipart form. */
export function sendRouteRequest(caller, routeName, { params, query, body }) {
  const [method, pathPattern] = routeName.split(' ');
  const path = pathPattern.replace(/:(\w+)/g, (match, name) =>
    encodeURIComponent(toParameterText(params[name])),
  );
  const url = `${path}?${appendFields(new URLSearchParams(), query)}`;
  const payload = body?.file ? appendFields(new FormData(), body) : body;
  // A new installation id keeps earlier refused codes from locking this request out.
  return caller.sendRequest(method, url, payload, {
    headers: { 'x-installation-id': randomUUID() },
  });
}
