import { createTestId } from '@centrespot/domain/test/builders';
import { expect } from 'vitest';
import { describeStoreContract } from './test/store-contract';

describeStoreContract('imports', (test) => {
  test('a layout replaces the one with its id', async ({ store }) => {
    const layout = { id: 'layout', columns: { date: 'When', time: null } };
    await store.imports.saveLayout({ id: 'layout', columns: { date: 'Day' } });

    await store.imports.saveLayout(layout);

    expect(await store.imports.listLayouts()).toEqual([layout]);
  });

  test('an alias replaces only the one of its kind and spelling', async ({ store }) => {
    const stadiumAlias = { kind: 'stadiums', nameKey: 'harwick', recordId: 'stadium' } as const;
    const teamAlias = { kind: 'teams', nameKey: 'harwick', recordId: 'team' } as const;
    await store.imports.saveAliases([stadiumAlias, { ...teamAlias, recordId: 'other' }]);

    await store.imports.saveAliases([teamAlias]);

    expect(new Set(await store.imports.listAliases())).toEqual(new Set([stadiumAlias, teamAlias]));
  });

  test('histories are listed by record', async ({ store }) => {
    const history = { recordId: createTestId(), fieldValues: { round: [null, '3'] } };
    await store.imports.saveHistories([history, { recordId: createTestId(), fieldValues: {} }]);

    expect(await store.imports.listHistories([history.recordId, createTestId()])).toEqual([
      history,
    ]);
  });

  test('a deleted history is gone', async ({ store }) => {
    const recordId = createTestId();
    await store.imports.saveHistories([{ recordId, fieldValues: { phone: ['+447700900101'] } }]);

    await store.imports.deleteHistory(recordId);

    expect(await store.imports.listHistories([recordId])).toEqual([]);
  });
});
