import { seedDatabase } from '../seed/seedDatabase';
import { getTestEmail, TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';
import { runStack } from './runStack';
import { DEV_STACK, getApiUrl, getMetroUrl } from './stack';

function printInstructions(): void {
  const loginLines = TEST_LOGINS.map(
    ({ handle, description }) => `    ${getTestEmail(handle).padEnd(24)}${description}`,
  );
  console.log(`
  Preview  ${getMetroUrl(DEV_STACK)}/preview.html
  API      ${getApiUrl(DEV_STACK)}

  Test logins, all with the password "${TEST_PASSWORD}":
${loginLines.join('\n')}

  One-time codes appear here. Ctrl-C stops everything.
`);
}

void runStack(DEV_STACK, {
  resetsDatabase: process.argv.includes('--reset'),
  onReady: async () => {
    await seedDatabase(DEV_STACK);
    printInstructions();
  },
});
