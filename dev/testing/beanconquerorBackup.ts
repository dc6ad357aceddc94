import { strToU8 } from 'fflate';
import type { JsonObject } from '../../domain/values/json';

/** 2024-01-20T08:00:00Z */
const RECORD_TIME_SEC = 1_705_737_600;

export function buildConfig(uuid: string, timeSec: unknown = RECORD_TIME_SEC): JsonObject {
  return { uuid, unix_timestamp: timeSec };
}

export function buildBackupBean(overrides: JsonObject = {}): JsonObject {
  return { config: buildConfig('bean-1'), name: 'La Peña', roaster: 'Café Øst', ...overrides };
}

export function buildBackupBrew(overrides: JsonObject = {}): JsonObject {
  return {
    config: buildConfig('brew-1'),
    bean: 'bean-1',
    method_of_preparation: 'preparation-1',
    grind_weight: 18,
    brew_quantity: 300,
    ...overrides,
  };
}

export function buildBackupBrews(count: number, firstIndex = 1): JsonObject[] {
  return Array.from({ length: count }, (_item, index) =>
    buildBackupBrew({ config: buildConfig(`brew-${firstIndex + index}`) }),
  );
}

export function buildBackupPreparation(fields: JsonObject): JsonObject {
  return { config: buildConfig('preparation-1'), ...fields };
}

/** Builds the main file of a Beanconqueror backup, by default with one bean and one V60 brew. */
export function buildBackup(overrides: JsonObject = {}): JsonObject {
  return {
    BEANS: [buildBackupBean()],
    BREWS: [buildBackupBrew()],
    PREPARATION: [buildBackupPreparation({ type: 'V60', style_type: 'POUR OVER' })],
    ...overrides,
  };
}

export function encodeJson(value: unknown): Uint8Array {
  return strToU8(JSON.stringify(value));
}
