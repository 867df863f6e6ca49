import { rankProgrammes } from '../../../domain/programmeRanking.js';
import { NotFoundError } from '../../errors.js';
import { slicePage } from '../../http/pagination.js';
import { contentIdParamsSchema, shortListQuerySchema } from '../../http/schemas.js';
import { getCurrentScores } from '../scores/scoreService.js';

async function canOpenProgramme(repositories, account, programme) {
  if (!programme.archivedAt || account.role === 'coach') {
    return true;
  }
  return repositories.enrolments.hasEnrolment(account.id, programme.id);
}

export function registerProgrammeRoutes(server, { repositories }) {
  server.get('/programmes', {
    config: { accessPolicy: 'account' },
    schema: {
      summary: 'List the programmes that can be joined',
      description:
        "Returns a page of Programmes without tasks, the caller's best fit first. `reason` says why one is suggested, or is null.",
      querystring: shortListQuerySchema,
    },
    async handler({ account, now, query }) {
      const [programmes, { pillarScores }] = await Promise.all([
        repositories.programmes.listJoinableProgrammes(),
        getCurrentScores(repositories, account, now),
      ]);
      return slicePage(query, rankProgrammes(programmes, account, pillarScores));
    },
  });

  server.get('/programmes/:id', {
    config: { accessPolicy: 'account' },
    schema: {
      summary: 'Get a programme',
      description:
        'Returns the Programme with `tasks`. An archived one is found only by coaches and by members who have joined it.',
      params: contentIdParamsSchema,
    },
    async handler({ account, now, params: { id } }) {
      const programme = await repositories.programmes.findProgramme(id);
      if (!programme || !(await canOpenProgramme(repositories, account, programme))) {
        throw new NotFoundError(`Programme id ${id} does not exist or is archived`);
      }
      return { ...programme, tasks: await repositories.programmes.listTasks(id, now) };
    },
  });
}
