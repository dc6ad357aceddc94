import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { getDataPath, type Stack } from './stack';

const ONE_TIME_CODE_PATTERN = /\b\d{6}\b/;

/** Returns the file that holds the latest one-time code mailed to `email`. */
export function getCodePath(stack: Stack, email: string): string {
  return getDataPath(stack, 'codes', encodeURIComponent(email));
}

async function recordCode(stack: Stack, message: Readable): Promise<void> {
  const { text, to } = await PostalMime.parse(await buffer(message));
  const code = text?.match(ONE_TIME_CODE_PATTERN)?.[0];
  const email = to?.[0]?.address;
  if (code === undefined || email === undefined) {
    throw new Error('message has no recipient or no one-time code');
  }
  await writeFile(getCodePath(stack, email), code);
  console.log(`[mail] One-time code for ${email}: ${code}`);
}

/** Accepts the server's mail and prints its one-time codes. The sink ends with the process. */
export async function startSmtpSink(stack: Stack): Promise<void> {
  await mkdir(getDataPath(stack, 'codes'), { recursive: true });
  const sink = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (message, _session, done) => void recordCode(stack, message).then(() => done(), done),
  });
  sink.on('error', error => console.error(`[mail] ${error.message}`));
  await once(sink.listen(stack.smtpPort, '127.0.0.1').unref(), 'listening');
}
