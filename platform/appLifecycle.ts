export interface AppLifecycle {
  /**
   * Calls `listener` whenever the app enters the foreground or the background.
   * Returns the function that unsubscribes.
   */
  subscribe: (listener: (isForeground: boolean) => void) => () => void;
}
