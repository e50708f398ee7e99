import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  formatLoopbackUrl,
  LOOPBACK_HOST,
  waitForUrl,
} from '../../dev/scripts/loopback';
import { DEV_DIRECTORY } from '../../dev/scripts/paths';
import {
  buildServerEnvironment,
  getCliScriptPath,
  type ServerSettings,
} from '../../dev/scripts/server-commands';

// At least POOL_SIZE in the server's database.py.
const HEALTH_CHECK_COUNT = 10;

/** One `tapaboard serve` process. It keeps its port when it is restarted. */
export class ApiServer {
  readonly url: string;
  /** Standard output and standard error, across restarts. */
  output = '';
  private readonly port: number;
  private readonly settings: ServerSettings;
  private childProcess: ChildProcess | null = null;
  private exitController = new AbortController();

  constructor(port: number, settings: ServerSettings) {
    this.port = port;
    this.settings = settings;
    this.url = formatLoopbackUrl(port);
  }

  /** Starts the process unless it is running, and waits until it is healthy. */
  async start(): Promise<void> {
    this.childProcess ??= this.spawnProcess();
    // The pool is FIFO, so this replaces each connection to a dropped database.
    for (let count = 0; count < HEALTH_CHECK_COUNT; count += 1) {
      await waitForUrl(`${this.url}/health`, this.exitController.signal);
    }
  }

  /** Kills the process, without a graceful shutdown. */
  async stop(): Promise<void> {
    if (this.childProcess) {
      this.childProcess.kill('SIGKILL');
      await once(this.childProcess, 'close');
    }
  }

  private spawnProcess(): ChildProcess {
    const childProcess = spawn(
      'python',
      [
        getCliScriptPath(),
        'serve',
        '--host',
        LOOPBACK_HOST,
        '--port',
        String(this.port),
      ],
      {
        cwd: DEV_DIRECTORY,
        // Redis would share events and rate limits between tests.
        env: { ...buildServerEnvironment(this.settings), REDIS_URL: '' },
      },
    );
    for (const stream of [childProcess.stdout, childProcess.stderr]) {
      stream.on('data', chunk => {
        this.output += chunk;
      });
    }
    this.exitController = new AbortController();
    childProcess.on('close', () => {
      this.childProcess = null;
      this.exitController.abort(
        new Error(`The server exited:\n${this.output}`),
      );
    });
    return childProcess;
  }
}
