import { slicePage } from './pagination.js';

describe('slicePage', () => {
  const items = ['a', 'b', 'c', 'd'];

  test('returns every item without a limit', () => {
    expect(slicePage({}, items)).toEqual({ items: ['a', 'b', 'c', 'd'], nextCursor: null });
  });

  test('returns a nextCursor while items remain', () => {
    expect(slicePage({ limit: 2 }, items)).toEqual({ items: ['a', 'b'], nextCursor: '2' });
  });

  test('continues from cursor to the end', () => {
    expect(slicePage({ cursor: '2', limit: 2 }, items)).toEqual({
      items: ['c', 'd'],
      nextCursor: null,
    });
  });

  test.each(['', '-1', '1.5', 'next'])('refuses cursor "%s"', (cursor) => {
    expect(() => slicePage({ cursor }, items)).toThrow('is not the nextCursor of a page');
  });
});
