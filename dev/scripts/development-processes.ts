import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import { describeLogin, getLogin, listLogins } from '../school';
import { formatLoopbackUrl, probePort } from './loopback';
import { PROJECT_DIRECTORY, VITE_CONFIG_PATH } from './paths';
import { SetupError } from './setup-error';

const DEFAULT_PORTS = {
  API_PORT: 8000,
  PREVIEW_PORT: 5173,
  RCT_METRO_PORT: 8081,
};

/** Reads a port from the environment and checks that it is free. */
export async function resolvePort(
  variableName: keyof typeof DEFAULT_PORTS,
): Promise<number> {
  const port = process.env[variableName] || DEFAULT_PORTS[variableName];
  return probePort(Number(port)).catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot listen on port ${port} (${error.code}). Free it, or set ${variableName}.`,
    );
  });
}

export function buildPreviewCommand(
  previewPort: number,
  apiPort: number,
): ConcurrentlyCommandInput {
  return {
    name: 'preview',
    command: `vite --config "${VITE_CONFIG_PATH}" --port ${previewPort}`,
    env: { VITE_API_URL: formatLoopbackUrl(apiPort) },
  };
}

/** Stops every command, and this process, on Ctrl-C or when one exits. */
export function startProcesses(commands: ConcurrentlyCommandInput[]): void {
  concurrently(commands, {
    cwd: PROJECT_DIRECTORY,
    killOthersOn: ['success', 'failure'],
    padPrefix: true,
    prefixColors: 'auto',
  }).result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}

export function printPreviewUrl(previewUrl: string): void {
  console.log(`\nTapAboard is running at ${previewUrl} (Ctrl-C stops it)\n`);
}

export function printLogins(): void {
  console.log(`Test logins, with password ${getLogin('attendant').password}`);
  for (const login of listLogins()) {
    console.log(`  ${login.email.padEnd(28)}${describeLogin(login)}`);
  }
}
