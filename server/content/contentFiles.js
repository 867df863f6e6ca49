import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Paths are relative to this directory.

export function readContentText(filePath) {
  return readFileSync(path.join(import.meta.dirname, filePath), 'utf8');
}

export function readContentJson(filePath) {
  return JSON.parse(readContentText(filePath));
}

export function readContentJsonDirectory(directoryPath) {
  const fileNames = readdirSync(path.join(import.meta.dirname, directoryPath));
  return fileNames
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => readContentJson(path.join(directoryPath, fileName)));
}
