import {
  buildTasks,
  PIEROGI,
  publishArticle,
  publishCuisineCard,
  publishOffer,
  publishProgramme,
} from '../../dev/testing/adminConsole.js';
import { setUpTestApi } from '../../dev/testing/setUpTestApi.js';

const api = setUpTestApi();

test.each([
  [{ id: 'Winter Walks' }, /^id must be .*, received 'Winter Walks'$/],
  [{ title: ' ' }, /^title must be non-blank .*, received ''$/],
  [{ title: null }, /^title must be non-blank .*, received NULL$/],
  [{ body_markdown: '\n' }, /^body_markdown must be non-blank/],
  [{ pillar: 'sleep' }, /pillar.*sleep/],
  [{ conditions: ['arthritis', 'gout'] }, /^condition must be one of .*, received 'gout'$/],
  [{ score_factors: ['steps'] }, /^score factor must be one of .*, received 'steps'$/],
  [{ published_at: 'infinity' }, /^published_at must be .*, received 'infinity'$/],
])('publish_article refuses %j', async (fields, expectedMessage) => {
  await expect(publishArticle(api, fields)).rejects.toThrow(expectedMessage);
});

test.each([
  [{ id: 'a/b' }, /^id must be .*, received 'a\/b'$/],
  [{ partner: '' }, /^partner must be non-blank/],
  [{ code: ' ' }, /^code must be non-blank/],
  [{ valid_until: '20270-01-01' }, /^valid_until must be .*, received '20270-01-01'$/],
])('publish_offer refuses %j', async (fields, expectedMessage) => {
  await expect(publishOffer(api, fields)).rejects.toThrow(expectedMessage);
});

test.each([
  [{ name: '' }, /^name must be non-blank/],
  [{ dishes: [] }, "dishes must be a non-empty JSON array, received '[]'"],
  [{ dishes: [5] }, "each element of dishes must be an object, received '5'"],
  [{ dishes: [PIEROGI, PIEROGI] }, "must be set and unique, received 'pierogi'"],
])('publish_cuisine_card refuses %j', async (fields, expectedMessage) => {
  await expect(publishCuisineCard(api, fields)).rejects.toThrow(expectedMessage);
});

test.each([
  [
    { kcalPerServing: -5 },
    "kcal_per_serving of dish pierogi must be from 0 to 5000, received '-5'",
  ],
  [{ kcal: 300 }, /^each key in dishes must be one of .*, received 'kcal'$/],
  [{ id: 'apple' }, "dish id must be unused by other cuisine cards, received 'apple'"],
])('publish_cuisine_card refuses a dish with %j', async (fields, expectedMessage) => {
  const dishes = [{ ...PIEROGI, ...fields }];

  await expect(publishCuisineCard(api, { dishes })).rejects.toThrow(expectedMessage);
});

test.each([
  [{ title: '' }, /^title must be non-blank/],
  [{ focus_condition: 'gout' }, /^focus_condition must be one of .*, received 'gout'$/],
  [{ tasks: [] }, "tasks must be a non-empty JSON array, received '[]'"],
  [{ week_titles: [] }, "weeks must be from 1 to 52, received '0'"],
  [{ week_titles: ['One', 'Two', 'Three'] }, "programme 'starter' has no task in week 3"],
])('publish_programme refuses %j', async (fields, expectedMessage) => {
  await expect(publishProgramme(api, fields)).rejects.toThrow(expectedMessage);
});

test.each([
  [{ week: 0 }, "week of task extra must be from 1 to 2, received '0'"],
  [{ week: 3 }, "week of task extra must be from 1 to 2, received '3'"],
  [{ text: ' ' }, /^text of task extra must be non-blank/],
  [{ action: 'dance' }, /^action of task extra must be one of .*, received 'dance'$/],
  [{ action: 'add_biometric' }, /^biometric_type of task extra must be one of .*, received NULL$/],
  [{ articleId: 'unknown' }, "must be the id of an article, received 'unknown'"],
  [{ id: 'eat-well-1-1' }, "task id must be unused by other programmes, received 'eat-well-1-1'"],
])('publish_programme refuses a task with %j', async (fields, expectedMessage) => {
  const tasks = [...buildTasks('starter'), { id: 'extra', week: 1, text: 'Cycle', ...fields }];

  await expect(publishProgramme(api, { tasks })).rejects.toThrow(expectedMessage);
});

test.each([
  [
    "INSERT INTO articles (id, title, body_markdown) VALUES ('a', ' ', 'Text')",
    /^title must be non-blank .*, received ' '$/,
  ],
  ["UPDATE articles SET conditions = '{gout}'", "received 'gout'"],
  ["UPDATE dishes SET kcal_per_serving = -5 WHERE id = 'apple'", "received '-5'"],
  ["UPDATE programme_tasks SET week = 7 WHERE id = 'eat-well-1-1'", "from 1 to 6, received '7'"],
  ["UPDATE programmes SET weeks = 5 WHERE id = 'eat-well'", 'must be an array of length 5'],
  ["DELETE FROM programme_tasks WHERE programme_id = 'eat-well'", 'has no task in week 1'],
  [
    `INSERT INTO programmes (id, title, summary, pillar, weeks, week_titles)
     VALUES ('empty', 'Empty', 'No tasks.', 'stress', 1, '{One}')`,
    "programme 'empty' has no task in week 1",
  ],
])('refuses %s', async (statement, expectedMessage) => {
  await expect(api.database.queryRows(statement)).rejects.toThrow(expectedMessage);
});
