import { readFileSync } from 'node:fs';
import type { ErrorBody } from '@centrespot/domain/common/errors';
import type { ImportKind } from '@centrespot/domain/imports/fields';
import type { ImportOptions, ImportReport } from '@centrespot/domain/imports/types';
import { mapValues } from 'es-toolkit/object';
import type { Department } from './department';

export function readSample(kind: ImportKind) {
  return readFileSync(new URL(`./samples/${kind}.csv`, import.meta.url), 'utf8');
}

/** Posts the bytes of `file` as the admin. `createMissing` is on unless `options` turns it off. */
export async function importFile(
  department: Department,
  kind: ImportKind,
  file: string | string[] | Uint8Array,
  options: ImportOptions = {},
) {
  const query = mapValues({ createMissing: true, ...options }, (value) =>
    typeof value === 'string' ? value : JSON.stringify(value),
  );
  const response = await department.admin.api.fetchPath(
    `/imports/${kind}?${new URLSearchParams(query)}`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/octet-stream' },
      body: Buffer.from(Array.isArray(file) ? file.join('\n') : file),
    },
  );
  const body = (await response.json()) as ImportReport & ErrorBody;
  return { ...body, status: response.status };
}

export function listOutcomes({ rows }: ImportReport) {
  return rows.map(({ outcome }) => outcome);
}
