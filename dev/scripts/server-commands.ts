import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { DEV_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { SetupError } from './setup-error';

const DEVELOPMENT_JWT_SECRET = 'development-only-secret-for-loopback-servers';

export interface ServerSettings {
  databaseUrl: string;
  allowedOrigins?: string[];
}

/**
 * Returns the `tapaboard` script, to be passed to `python`. Its shebang is
 * relative to server/ after `poetry -C server install`.
 */
export function getCliScriptPath(): string {
  return `${process.env.VIRTUAL_ENV}/bin/tapaboard`;
}

/**
 * Prepends the server's virtual environment to PATH, so that child processes
 * find its `python` without the start-up time of `poetry run`.
 */
export function activateVirtualEnvironment(): void {
  const poetry = spawnSync('poetry', ['env', 'info', '--executable'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  if (poetry.error) {
    throw new SetupError(
      'Poetry is not on PATH. Install it, then run: poetry -C server install',
    );
  }
  const pythonPath = path.resolve(SERVER_DIRECTORY, poetry.stdout.trim());
  const binDirectory = path.dirname(pythonPath);
  process.env.VIRTUAL_ENV = path.dirname(binDirectory);
  if (!existsSync(getCliScriptPath())) {
    throw new SetupError(
      "The server's packages are not installed. Run: poetry -C server install",
    );
  }
  process.env.PATH = [binDirectory, process.env.PATH].join(path.delimiter);
}

/** The school's time zone is that of this process. */
export function buildServerEnvironment({
  databaseUrl,
  allowedOrigins = [],
}: ServerSettings): NodeJS.ProcessEnv {
  return {
    ...process.env,
    DATABASE_URL: databaseUrl,
    JWT_SECRET: DEVELOPMENT_JWT_SECRET,
    SCHOOL_TIMEZONE: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ALLOWED_ORIGINS: allowedOrigins.join(','),
    // Containers often disable the bytecode cache, which slows every start.
    PYTHONDONTWRITEBYTECODE: '',
  };
}

/** Returns the standard output, or throws the standard error on failure. */
function runPython(
  databaseUrl: string,
  pythonArguments: string[],
  standardInput = '',
): string {
  const result = spawnSync('python', pythonArguments, {
    cwd: DEV_DIRECTORY,
    env: buildServerEnvironment({ databaseUrl }),
    input: standardInput,
    encoding: 'utf8',
  });
  if (result.status !== 0) {
    throw result.error ?? new SetupError(result.stderr.trim());
  }
  return result.stdout;
}

export function runCli(
  databaseUrl: string,
  cliArguments: string[],
  standardInput?: string,
): string {
  return runPython(
    databaseUrl,
    [getCliScriptPath(), ...cliArguments],
    standardInput,
  );
}

export function migrateDatabase(databaseUrl: string): void {
  runCli(databaseUrl, ['migrate']);
}

/** Returns false, and writes nothing, if the database holds other data. */
export function seedDatabase(databaseUrl: string): boolean {
  const output = runPython(databaseUrl, ['-m', 'seed']);
  return output.trim() === 'seeded';
}
