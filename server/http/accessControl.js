import { DATA_KIND_LABELS } from '../../domain/accessLog.js';
import { toLocalDate } from '../../domain/dates.js';
import { ForbiddenError, NotFoundError, UnauthorizedError, ValidationError } from '../errors.js';
import { isUuid } from './validation.js';
import { authenticateToken } from '../features/sessions/sessionService.js';

/**
 * The values of a route's config.accessPolicy, besides 'public'. On a route with hasMemberSubject,
 * a coach names an assigned member in the memberId path or query parameter.
 */
const ACCESS_POLICIES = {
  account: { roles: ['member', 'coach'], hasMemberSubject: false },
  member: { roles: ['member'], hasMemberSubject: true },
  memberOrAssignedCoach: { roles: ['member', 'coach'], hasMemberSubject: true },
  assignedCoach: { roles: ['coach'], hasMemberSubject: true },
  coach: { roles: ['coach'], hasMemberSubject: false },
};

function assertRouteConfig({ method, url, config = {} }) {
  if (config.accessPolicy === 'public' || method === 'OPTIONS') {
    return;
  }
  const policy = ACCESS_POLICIES[config.accessPolicy];
  if (!policy) {
    throw new Error(
      `Route ${method} ${url} has invalid config.accessPolicy ${config.accessPolicy}`,
    );
  }
  const isCoachRead = method === 'GET' && policy.hasMemberSubject && policy.roles.includes('coach');
  if (isCoachRead && !DATA_KIND_LABELS[config.dataKind]) {
    throw new Error(`Route ${method} ${url} has invalid config.dataKind ${config.dataKind}`);
  }
}

export function getBearerToken(request) {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

async function resolveMember(request, repositories) {
  const { account } = request;
  const memberId = request.params.memberId ?? request.query.memberId;
  if (account.role === 'member' && memberId === undefined) {
    return account;
  }
  if (!isUuid(memberId)) {
    throw new ValidationError(`memberId must be a UUID, received ${JSON.stringify(memberId)}`);
  }
  if (account.role === 'member' && memberId.toLowerCase() === account.id) {
    return account;
  }
  const member = await repositories.members.findMember(memberId);
  if (member?.coachId !== account.id) {
    throw new NotFoundError(`memberId ${memberId} is not a member assigned to this account`);
  }
  return member;
}

/**
 * Sets on every request: now; account, who is signed in; member, whose records the route touches
 * (the account itself on routes without a member subject); and localDate, that member's today.
 */
export function registerAccessControl(server, { repositories, clock }) {
  for (const propertyName of ['now', 'account', 'member']) {
    server.decorateRequest(propertyName, null);
  }
  server.decorateRequest('localDate', {
    getter() {
      return toLocalDate(this.now, this.member.timeZone);
    },
  });
  server.addHook('onRoute', assertRouteConfig);

  server.addHook('onRequest', async (request) => {
    request.now = clock.now();
    const token = getBearerToken(request);
    if (token && !request.is404) {
      request.account = await authenticateToken(repositories, token, request.now);
    }
  });

  // preParsing runs after the rate limiter, which must count refused requests too.
  server.addHook('preParsing', async (request) => {
    const { accessPolicy, dataKind } = request.routeOptions.config;
    if (request.is404 || accessPolicy === 'public') {
      return;
    }
    const { account } = request;
    if (!account) {
      throw new UnauthorizedError('The Authorization header holds no valid session token');
    }
    const policy = ACCESS_POLICIES[accessPolicy];
    if (!policy.roles.includes(account.role)) {
      throw new ForbiddenError(`This route does not accept role ${account.role}`);
    }
    request.member = policy.hasMemberSubject ? await resolveMember(request, repositories) : account;

    if (dataKind && account.role === 'coach') {
      await repositories.accessLog.saveEntry(request.member.id, {
        coachId: account.id,
        coachName: account.displayName,
        dataKind,
        localDate: request.localDate,
      });
    }
  });
}
