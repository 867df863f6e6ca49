import { randomUUID } from 'node:crypto';

import { buildTasks, callAdmin, publishProgramme } from '../../dev/testing/adminConsole.js';
import { setUpTestApi } from '../../dev/testing/setUpTestApi.js';
import { loadContent } from '../features/loadContent.js';

const api = setUpTestApi();
let member;
let id;
let walk;
let stretch;
let swim;

beforeEach(async () => {
  member = await api.createMember();
  id = randomUUID();
  [walk, stretch, swim] = buildTasks(id);
  await publishProgramme(api, { id });
});

async function listTaskTexts(programmeId = id) {
  return (await member.get(`/programmes/${programmeId}`)).body.tasks.map((task) => task.text);
}

test('publishing again replaces the tasks of a programme without enrolments', async () => {
  await publishProgramme(api, { id, tasks: [stretch, swim] });

  expect(await listTaskTexts()).toEqual(['Stretch', 'Swim']);
});

test('content:load does not restore the replaced tasks of a seed programme', async () => {
  await publishProgramme(api, { id: 'eat-well' });
  await loadContent(api.repositories);

  expect(await listTaskTexts('eat-well')).toEqual(['Walk', 'Stretch', 'Swim']);
});

describe('with a running enrolment', () => {
  let enrolmentId;

  const tickTask = (task) => member.put(`/enrolments/${enrolmentId}/tasks/${task.id}`);

  beforeEach(async () => {
    enrolmentId = (await member.post('/enrolments', { programmeId: id })).body.id;
    await tickTask(walk);
  });

  test('tasks can be reworded and reordered within a week', async () => {
    await publishProgramme(api, { id, tasks: [stretch, { ...walk, text: 'Stroll' }, swim] });

    expect(await listTaskTexts()).toEqual(['Stretch', 'Stroll', 'Swim']);
  });

  test('publishing again keeps the enrolment and its ticks', async () => {
    await publishProgramme(api, { id, tasks: [stretch, walk, swim] });

    expect((await member.get('/enrolments')).body.items).toMatchObject([
      { status: 'active', doneTaskIds: [walk.id] },
    ]);
  });

  test.each([
    ['removing a ticked task', () => [stretch, swim]],
    ['removing an unticked task', () => [walk, swim]],
    ['adding a task', () => [walk, stretch, swim, { id: 'extra', week: 2, text: 'Cycle' }]],
    ['moving a task to another week', () => [walk, { ...stretch, week: 2 }, swim]],
  ])('refuses %s', async (_description, listTasks) => {
    await expect(publishProgramme(api, { id, tasks: listTasks() })).rejects.toThrow(
      `cannot be added, removed or moved, because programme '${id}' has enrolments`,
    );
  });

  describe('after archiving', () => {
    beforeEach(() => callAdmin(api, 'archive_programme', { id }));

    test('Home still has the next task', async () => {
      expect((await member.get('/home')).body.nextTask.text).toBe('Stretch');
    });

    test('the member can complete it', async () => {
      await tickTask(stretch);

      expect((await tickTask(swim)).body.status).toBe('completed');
    });

    test('another member cannot join it', async () => {
      const otherMember = await api.createMember();

      expect((await otherMember.post('/enrolments', { programmeId: id })).status).toBe(404);
    });
  });
});
