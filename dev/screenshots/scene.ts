import type { InitialState } from '@react-navigation/native';
import type { StackParamList, TabParamList } from '../../navigation/types';
import type { DeviceSettings } from '../browser/deviceSettings';
import { respondWithError, stallRequest, type Responder } from './responders';
import type { Step } from './steps';

/** One state of a screen or sheet. Every scene starts on a phone with empty storage. */
export interface Scene {
  /** Handle of a test login, or null to stay signed out. The default is `maya`. */
  login?: string | null;
  route?: InitialState;
  device?: Partial<DeviceSettings>;
  /** Replaces the API's responses, by path. */
  responses?: Record<string, Responder>;
  /** Extends every text in the API's responses to its longest allowed length. */
  hasLongestTexts?: boolean;
  isOffline?: boolean;
  /** Shows the app without waiting for the first sync. */
  skipsRestore?: boolean;
  steps?: Step[];
}

export type SceneTable = Record<string, Scene>;

export function buildRoute<Name extends keyof StackParamList>(
  name: Name,
  params?: StackParamList[Name],
): InitialState {
  return { routes: [{ name, params }] };
}

export function buildTabRoute(screen: keyof TabParamList): InitialState {
  return buildRoute('MainTabs', { screen });
}

/** Returns the five states of a screen that loads its content from `path`. */
export function buildRemoteScenes(name: string, path: string, scene: Scene): SceneTable {
  return {
    [name]: scene,
    [`${name}-longest`]: { ...scene, hasLongestTexts: true },
    [`${name}-loading`]: { ...scene, responses: { [path]: stallRequest } },
    [`${name}-error`]: { ...scene, responses: { [path]: respondWithError(500, 'internal_error') } },
    [`${name}-offline`]: { ...scene, isOffline: true },
  };
}
