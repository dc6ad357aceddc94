import { runStack } from './runStack';
import { E2E_STACK } from './stack';

void runStack(E2E_STACK, {
  resetsDatabase: true,
  // playwright.config.ts waits for this line.
  onReady: async () => console.log('The e2e stack is ready'),
});
