import { METRO_URL } from './targetStack';

/** Playwright's global setup. Metro builds on the first request, which outlasts a test's timeout. */
export default async function buildBundle(): Promise<void> {
  const response = await fetch(`${METRO_URL}/dev/index.bundle?platform=web&dev=true`);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`Metro responded with status ${response.status}: ${body}`);
  }
}
