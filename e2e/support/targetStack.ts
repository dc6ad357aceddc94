import { DEV_STACK, E2E_STACK, getApiUrl, getMetroUrl } from '../../dev/runner/stack';

/** `E2E_STACK=dev` runs the tests against a running `npm run dev` instead of their own stack. */
export const TARGET_STACK = process.env.E2E_STACK === 'dev' ? DEV_STACK : E2E_STACK;
export const API_URL = getApiUrl(TARGET_STACK);
export const METRO_URL = getMetroUrl(TARGET_STACK);
