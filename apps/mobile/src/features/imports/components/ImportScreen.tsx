import { isImportKind, type ImportKind } from '@centrespot/domain/imports/fields';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { ImportSource } from '../hooks/useImportDraft';
import { FileStep } from './FileStep';
import { ImportSteps } from './ImportSteps';

export function ImportScreen(): ReactNode {
  const params = useLocalSearchParams();
  const kind: ImportKind = isImportKind(params.kind) ? params.kind : 'fixtures';
  const [source, setSource] = useState<ImportSource | null>(null);

  return source ? (
    <ImportSteps key={source.id} source={source} onRestart={() => setSource(null)} />
  ) : (
    <FileStep
      kind={kind}
      onKindChange={(value) => router.setParams({ kind: value })}
      onRead={setSource}
    />
  );
}
