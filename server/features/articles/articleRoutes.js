import { getArticle, listArticles } from './articleService.js';
import { SCORE_FACTORS } from '../../../domain/articles.js';
import { CONDITIONS, PILLARS } from '../../../domain/profile.js';
import { slicePage } from '../../http/pagination.js';
import {
  buildEnumSchema,
  buildObjectSchema,
  contentIdParamsSchema,
  searchTextSchema,
  shortListQueryProperties,
} from '../../http/schemas.js';

export function registerArticleRoutes(server, { repositories }) {
  server.get('/articles', {
    config: { accessPolicy: 'account' },
    schema: {
      summary: 'List the published articles',
      description:
        'Returns a page of matching `{ id, title, summary, pillar, conditions, scoreFactors, isAboutWeightLoss, publishedAt, readingMinutes, reason }`, most relevant to the account first. `reason` is null or `{ kind, value }`, where `kind` is `condition`, `scoreFactor` or `goal`. Each word of `q` must occur in the title, summary or body; title matches come first. `scoreFactor` omits articles on weight loss or smoking that do not apply to the account; in pregnancy, `bmi` and `waist` list the pregnancy articles.',
      querystring: buildObjectSchema({
        ...shortListQueryProperties,
        pillar: buildEnumSchema(PILLARS),
        condition: buildEnumSchema(CONDITIONS),
        scoreFactor: buildEnumSchema(SCORE_FACTORS),
        q: searchTextSchema,
      }),
    },
    handler: async ({ member, query, now }) =>
      slicePage(query, await listArticles(repositories, member, query, now)),
  });

  server.get('/articles/:id', {
    config: { accessPolicy: 'account' },
    schema: {
      summary: 'Get a published article',
      description: 'Returns the fields of a list item except `reason`, and `bodyMarkdown`.',
      params: contentIdParamsSchema,
    },
    handler: ({ params, now }) => getArticle(repositories, params.id, now),
  });
}
