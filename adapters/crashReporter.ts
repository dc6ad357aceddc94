import Bugsnag, { type Event } from '@bugsnag/react-native';
import type { CrashReporter } from '../platform/crashReporter';

const REDACTED_MESSAGE = '[redacted]';

// Bugsnag copies a thrown value that is not an Error into one of these metadata sections.
const THROWN_VALUE_SECTIONS = [
  'error cause',
  'ErrorUtils globalHandler',
  'promise rejection tracking',
];

function removeUserContent(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = REDACTED_MESSAGE;
  }
  THROWN_VALUE_SECTIONS.forEach(section => event.clearMetadata(section));
}

/**
 * Starts reporting unhandled errors if the build has an API key. The native projects start their
 * client on the same setting; `Bugsnag.start` throws without it.
 */
export function startCrashReporter(): CrashReporter {
  if (!process.env.EXPO_PUBLIC_BUGSNAG_API_KEY) {
    return { reportError: error => console.error(error) };
  }
  Bugsnag.start({ onError: removeUserContent, onBreadcrumb: () => false });
  return {
    reportError: error =>
      Bugsnag.notify(error instanceof Error ? error : new Error(REDACTED_MESSAGE)),
  };
}
