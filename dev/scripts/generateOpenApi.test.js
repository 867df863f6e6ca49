import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const outputPath = path.join(tmpdir(), `fourfold-openapi-${randomUUID()}.json`);

function readDocument(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

afterAll(() => rmSync(outputPath, { force: true }));

test('docs/openapi.json is what "npm run docs:openapi" writes', () => {
  execFileSync(process.execPath, ['dev/scripts/generateOpenApi.js', outputPath]);

  expect(readDocument('docs/openapi.json')).toEqual(readDocument(outputPath));
});

test('an operation says who may call it', () => {
  const { paths } = readDocument('docs/openapi.json');

  expect(paths['/labs/{id}/review'].post.description).toContain(
    "Access: the member's assigned coach",
  );
});
