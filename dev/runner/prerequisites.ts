import { once } from 'node:events';
import { connect } from 'node:net';
import which from 'which';
import type { Stack } from './stack';

const DEFAULT_REDIS_PORT = 6379;

async function isListening(host: string, port: number): Promise<boolean> {
  const socket = connect(port, host);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Throws an error that names the first missing prerequisite. database.ts reports PostgreSQL. */
export async function checkPrerequisites(stack: Stack): Promise<void> {
  if ((await which('go', { nothrow: true })) === null) {
    throw new Error('The go command is not on PATH. Install Go from https://go.dev/dl');
  }

  const { host, hostname, port: redisPort } = new URL(stack.redisUrl);
  if (!(await isListening(hostname, Number(redisPort || DEFAULT_REDIS_PORT)))) {
    throw new Error(`Cannot connect to Redis at ${host}. Start it, or set REDIS_URL`);
  }

  for (const port of [stack.apiPort, stack.metroPort, stack.smtpPort]) {
    if (await isListening('localhost', port)) {
      throw new Error(`Port ${port} is in use. Stop the program that listens on it`);
    }
  }
}
