import { existsSync, readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';

import pg from 'pg';

const ENVIRONMENT_FILE_PATH = path.join(import.meta.dirname, '../../.env');
const EXAMPLE_DATABASE_URL = 'postgres://USER:PASSWORD@localhost:5432/fourfold_dev';

/** Returns the variables of the environment, and those of .env that it does not set. */
export function readEnvironment() {
  const fileText = existsSync(ENVIRONMENT_FILE_PATH)
    ? readFileSync(ENVIRONMENT_FILE_PATH, 'utf8')
    : '';
  return { ...parseEnv(fileText), ...process.env };
}

function getDevelopmentDatabaseUrl() {
  const username = encodeURIComponent(userInfo().username);
  const text =
    readEnvironment().DATABASE_URL?.trim() || `postgres://${username}@localhost:5432/fourfold_dev`;
  if (
    !/^postgres(ql)?:\/\//.test(text) ||
    !URL.canParse(text) ||
    new URL(text).pathname.length < 2
  ) {
    // The message omits the value, which can hold a password.
    throw new Error(
      `DATABASE_URL must have the form ${EXAMPLE_DATABASE_URL}, with special characters in PASSWORD percent-encoded.`,
    );
  }
  return new URL(text);
}

export function getDevelopmentDatabaseName() {
  return decodeURIComponent(getDevelopmentDatabaseUrl().pathname.slice(1));
}

/** Returns the URL of databaseName on the development database's server. */
export function getDatabaseUrl(databaseName) {
  const url = getDevelopmentDatabaseUrl();
  url.pathname = `/${databaseName}`;
  return url.href;
}

function describeSetupFailure(error) {
  return [
    `Cannot use PostgreSQL: ${error.message || error.code}`,
    'Start PostgreSQL, then either give your own user a role that can create databases:',
    `  sudo -u postgres createuser --createdb --pwprompt ${userInfo().username}`,
    'or, for another server, another role or a password, set DATABASE_URL in .env:',
    `  DATABASE_URL=${EXAMPLE_DATABASE_URL}`,
  ].join('\n');
}

async function queryMaintenanceDatabase(text, values) {
  const connectionString = getDatabaseUrl('postgres');
  let client;
  try {
    client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
    await client.connect();
    return (await client.query(text, values)).rows;
  } catch (error) {
    throw new Error(describeSetupFailure(error));
  } finally {
    await client?.end();
  }
}

export async function listDatabaseNames() {
  const rows = await queryMaintenanceDatabase('SELECT datname FROM pg_database');
  return rows.map((row) => row.datname);
}

/** Creates databaseName as a copy of templateName, or empty without one. Returns its URL. */
export async function createNamedDatabase(databaseName, templateName = 'template0') {
  await queryMaintenanceDatabase(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}
     TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
  return getDatabaseUrl(databaseName);
}

export async function dropNamedDatabase(databaseName) {
  await queryMaintenanceDatabase(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`);
}
