import { availableParallelism } from 'node:os';
import concurrently, { type ConcurrentlyResult } from 'concurrently';
import waitOn from 'wait-on';
import { buildServer, getServerEnvironment, getServerPath, runServerCommand } from './apiServer';
import { createDatabaseIfMissing, dropDatabase } from './database';
import { checkPrerequisites } from './prerequisites';
import { startSmtpSink } from './smtpSink';
import { REPOSITORY_ROOT, type Stack } from './stack';

const STARTUP_TIMEOUT_MS = 120_000;

interface StackOptions {
  resetsDatabase: boolean;
  onReady: () => Promise<void>;
}

async function prepareStack(stack: Stack, resetsDatabase: boolean): Promise<void> {
  await checkPrerequisites(stack);
  if (resetsDatabase) {
    await dropDatabase(stack.databaseUrl);
  }
  await createDatabaseIfMissing(stack.databaseUrl);
  console.log('Building the server and migrating the database');
  await buildServer(stack);
  await runServerCommand(stack, 'migrate');
  await startSmtpSink(stack);
}

function startProcesses(stack: Stack): ConcurrentlyResult {
  const server = {
    name: 'server',
    command: `exec "${getServerPath(stack)}" serve`,
    env: getServerEnvironment(stack),
  };
  const metro = {
    name: 'metro',
    // By default Metro uses only one of two cores.
    command: `exec node_modules/.bin/expo start --port ${stack.metroPort} --max-workers ${availableParallelism()}`,
    env: {
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_DEV_API_PORT: String(stack.apiPort),
      EXPO_PUBLIC_FOLDER: 'dev/public',
    },
  };
  return concurrently([server, metro], {
    cwd: REPOSITORY_ROOT,
    killOthersOn: ['success', 'failure'],
  });
}

/**
 * Starts the stack, calls `onReady` once it accepts connections, and exits when Ctrl-C or a
 * failure has stopped every child process.
 */
export async function runStack(stack: Stack, options: StackOptions): Promise<void> {
  let processes: ConcurrentlyResult | undefined;
  try {
    await prepareStack(stack, options.resetsDatabase);
    processes = startProcesses(stack);
    processes.result.then(
      () => process.exit(),
      () => process.exit(1),
    );
    await waitOn({
      resources: [`tcp:localhost:${stack.apiPort}`, `tcp:localhost:${stack.metroPort}`],
      timeout: STARTUP_TIMEOUT_MS,
    });
    await options.onReady();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
    processes?.commands.forEach(command => command.kill());
  }
}
