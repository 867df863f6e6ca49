import { calculateReadingMinutes, isHttpsUrl } from './articles.js';

test.each([
  [1, 1],
  [200, 1],
  [201, 2],
])('%i words take %i minutes to read', (wordCount, expectedMinutes) => {
  expect(calculateReadingMinutes(wordCount)).toBe(expectedMinutes);
});

test.each([
  ['https://example.com/salt', true],
  ['HTTPS://example.com', true],
  ['http://example.com', false],
  ['javascript:open("https://example.com")', false],
  ['tel:123', false],
  ['//example.com', false],
  ['https://', false],
])('isHttpsUrl(%j) is %s', (url, expected) => {
  expect(isHttpsUrl(url)).toBe(expected);
});
