import { runStack } from './runStack';
import { E2E_STACK } from './stack';

// playwright.config.ts waits for this line.
void runStack(E2E_STACK, async () => console.log('The e2e stack is ready'));
