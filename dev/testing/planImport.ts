import { buildImportPlan, type ImportPlan, type KnownIds } from '../../domain/import/importPlan';
import { readLogbookFile } from '../../domain/import/readLogbookFile';
import { encodeJson } from './beanconquerorBackup';
import { buildUser } from './builders';

interface PlanOptions extends Partial<KnownIds> {
  userId?: string;
}

/** Runs the whole importer on file content, or on a value that it first encodes as JSON. */
export function planImport(
  content: unknown,
  { userId = buildUser().id, existing = new Set(), deleted = new Set() }: PlanOptions = {},
): ImportPlan {
  const bytes = ArrayBuffer.isView(content)
    ? new Uint8Array(content.buffer, content.byteOffset, content.byteLength)
    : encodeJson(content);
  return buildImportPlan(readLogbookFile(bytes, userId), { existing, deleted }, new Date());
}
