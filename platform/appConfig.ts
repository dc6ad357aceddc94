export interface AppConfig {
  /** Origin of the API server, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  /** BCP 47 tag of the device, such as `en-US`. */
  locale: string;
}
