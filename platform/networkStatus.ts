export interface NetworkStatus {
  /**
   * Calls `listener` with the current status (possibly asynchronously) and after every change.
   * Returns the function that unsubscribes.
   */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
