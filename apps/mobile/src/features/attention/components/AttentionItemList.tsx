import type { AttentionItem } from '@centrespot/domain/attention/types';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMatchSelection } from '@/features/matches/hooks/useMatchSelection';
import { AttentionRow } from './AttentionRow';
import { MailFaultSheet, type MailAttentionItem } from './MailFaultSheet';

export function AttentionItemList({ items }: { items: readonly AttentionItem[] }): ReactNode {
  const { selectItem, selectSlot } = useMatchSelection();
  const [mailItem, setMailItem] = useState<MailAttentionItem | null>(null);

  function openFix(item: AttentionItem): void {
    switch (item.kind) {
      case 'declined':
      case 'expired':
      case 'inactive_referee':
        return selectSlot(item.match.id, { sheet: 'picker', role: item.role });
      case 'deadline_near':
      case 'unseen_change':
        return selectSlot(item.match.id, { sheet: 'receipts', role: item.role });
      case 'unfilled': {
        const [role, ...otherRoles] = item.roles;
        return role && otherRoles.length === 0
          ? selectSlot(item.match.id, { sheet: 'picker', role })
          : selectItem(item.match.id);
      }
      case 'release_requested':
      case 'postponed':
        return selectItem(item.match.id);
      case 'mail_delayed':
      case 'mail_failed':
        return setMailItem(item);
      case 'stadium_without_location':
        return router.navigate(`/catalog?kind=stadiums&edit=${item.stadium.id}`);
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
      {mailItem && <MailFaultSheet item={mailItem} onClose={() => setMailItem(null)} />}
    </View>
  );
}
