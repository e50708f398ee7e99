import { randomBytes } from 'node:crypto';
import {
  readDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/scripts/postgres';
import { findMorningTimezone } from './school-time';

// Workers import this module again, and inherit the main process's values.
export const RUN_ID = (process.env.E2E_RUN_ID ??=
  randomBytes(4).toString('hex'));
export const SCHOOL_TIMEZONE = (process.env.E2E_TIMEZONE ??=
  findMorningTimezone());

export type DatabaseTemplate = 'seeded' | 'empty';

/** Returns the URL of this run's database for a template or a worker index. */
export function getRunDatabaseUrl(suffix: DatabaseTemplate | number): string {
  return replaceDatabaseName(
    readDatabaseUrl(),
    `tapaboard_e2e_${RUN_ID}_${suffix}`,
  );
}
