import type { AttentionItem } from '@centrespot/domain/attention/types';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CatalogFormSheet } from '@/features/catalog/components/CatalogFormSheet';
import { useMatchSelection } from '@/features/matches/hooks/useMatchSelection';
import { AttentionRow } from './AttentionRow';
import { DelayedMailSheet } from './DelayedMailSheet';
import { FailedMailSheet } from './FailedMailSheet';

export function AttentionItemList({ items }: { items: readonly AttentionItem[] }): ReactNode {
  const { openMatchSheet } = useMatchSelection();
  const [sheetItem, setSheetItem] = useState<AttentionItem | null>(null);
  const closeSheet = (): void => setSheetItem(null);

  function openFix(item: AttentionItem): void {
    switch (item.kind) {
      case 'declined':
      case 'expired':
      case 'inactive_referee':
      case 'release_requested':
        return openMatchSheet(item.match.id, { sheet: 'picker', role: item.role });
      case 'deadline_near':
      case 'unseen_change':
        return openMatchSheet(item.match.id, { sheet: 'receipts', role: item.role });
      case 'unfilled':
        return openMatchSheet(item.match.id, { sheet: 'picker', role: item.roles[0] });
      case 'postponed':
        return openMatchSheet(item.match.id, { sheet: 'date' });
      case 'mail_delayed':
      case 'mail_failed':
      case 'stadium_without_location':
        return setSheetItem(item);
    }
  }

  return (
    <View className="overflow-hidden rounded-2xl bg-card">
      {items.map((item, index) => (
        <AttentionRow
          key={item.id}
          item={item}
          isFirst={index === 0}
          onPress={() => openFix(item)}
        />
      ))}
      {sheetItem?.kind === 'mail_delayed' && (
        <DelayedMailSheet item={sheetItem} onClose={closeSheet} />
      )}
      {sheetItem?.kind === 'mail_failed' && (
        <FailedMailSheet item={sheetItem} onClose={closeSheet} />
      )}
      {sheetItem?.kind === 'stadium_without_location' && (
        <CatalogFormSheet kind="stadiums" record={sheetItem.stadium} onClose={closeSheet} />
      )}
    </View>
  );
}
