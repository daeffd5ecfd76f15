import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { CLI_FILE, SAMPLE_BANK_DIR } from '../../scripts/lib/paths';

/** The built server on a free loopback port, with a data folder of its own. */
export class TestServer {
  url = '';
  /** Everything that the server has printed. */
  log = '';
  private process?: ChildProcess;

  private constructor(
    readonly bankDir: string,
    readonly dataDir: string,
    private readonly cliFile: string,
  ) {}

  static async start(bankDir: string, cliFile = CLI_FILE): Promise<TestServer> {
    const server = new TestServer(bankDir, await mkdtemp(join(tmpdir(), 'quiz-e2e-')), cliFile);
    await server.serve(bankDir === SAMPLE_BANK_DIR ? [] : ['--bank', bankDir]);
    return server;
  }

  private get env(): NodeJS.ProcessEnv {
    return { ...process.env, DATABASE_URL: undefined, DATA_DIR: this.dataDir, HOST: '127.0.0.1', PORT: '0' };
  }

  /** Runs the operator's command line on this server's data, and gives its standard output. */
  async cli(...args: string[]): Promise<string> {
    return (await promisify(execFile)(process.execPath, [this.cliFile, ...args], { env: this.env })).stdout;
  }

  private async serve(args: string[]): Promise<void> {
    const child = spawn(process.execPath, [this.cliFile, 'serve', ...args], { env: this.env });
    this.process = child;
    this.url = await new Promise<string>((resolve, reject) => {
      for (const stream of [child.stdout, child.stderr]) {
        stream.setEncoding('utf8').on('data', (text: string) => {
          this.log += text;
          const address = /http:\/\/127\.0\.0\.1:\d+(?=\D)/.exec(this.log);
          if (address) resolve(address[0]);
        });
      }
      child.on('close', () => reject(new Error(`The server stopped before it listened:\n${this.log}`)));
    });
  }

  async dispose(): Promise<void> {
    if (this.process?.kill('SIGKILL')) await once(this.process, 'close');
    await rm(this.dataDir, { recursive: true, force: true });
  }
}
