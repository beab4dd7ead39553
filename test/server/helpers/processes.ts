import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import type { TestDatabase } from '@test/support/database';

import { type ReceivedMail, startMailSink } from '../../../dev/server/mail-sink';
import { addCleanup } from './lifecycle';
import { waitForAssertion } from './wait-for-assertion';

const PROJECT_ROOT = path.join(__dirname, '../../..');

type Environment = Record<string, string>;

/** Passes on only the variables that locate PostgreSQL, so that no developer's setting leaks in. */
function spawnScript(args: string[], environment: Environment) {
  const inherited = Object.entries(process.env).filter(([name]) =>
    /^(PG.*|PATH|HOME|USER|TMPDIR)$/.test(name),
  );
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', ...args], {
    cwd: PROJECT_ROOT,
    env: { ...Object.fromEntries(inherited), ...environment },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  addCleanup(() => {
    child.kill('SIGKILL');
    return exit;
  });
  return { child, output, exit };
}

export function runScript(args: string[], environment: Environment) {
  return spawnScript(args, environment).exit;
}

/** Starts a server in a child process: by default the release entry, with a mail sink. */
export async function startServerProcess(
  database: TestDatabase,
  {
    args = ['server/index.ts'],
    environment = {},
  }: { args?: string[]; environment?: Environment } = {},
) {
  const mails: ReceivedMail[] = [];
  const mailSink = await startMailSink((mail) => mails.push(mail));
  addCleanup(mailSink.close);
  const script = spawnScript(args, {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '3',
    SMTP_URL: mailSink.url,
    MAIL_FROM: 'no-reply@example.org',
    PORT: '0',
    ...environment,
  });
  const { output } = script;
  await waitForAssertion(() => expect(output.stdout + output.stderr).toContain('Server started'));
  const url = output.stdout.match(/"url":"(.+?)"/)?.[1] ?? '';
  return { ...script, url, database, mails };
}

/** The arguments of a server whose gateways hang or throw. */
export function getFaultyServerArgs(fault: 'hang' | 'throw') {
  return [require.resolve('./faulty-gateways-server.ts'), fault];
}
