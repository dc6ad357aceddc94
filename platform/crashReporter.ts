export interface CrashReporter {
  /** Reports the class and stack of `error`. Messages can hold user content and are never sent. */
  reportError: (error: unknown) => void;
}
