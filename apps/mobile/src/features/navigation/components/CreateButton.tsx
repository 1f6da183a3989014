import { router, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { MenuRow } from '@/shared/components/cards/MenuRow';
import { Sheet } from '@/shared/components/layout/Sheet';
import { Icon } from '@/shared/components/ui/Icon';

const MENU_ITEMS = [
  { name: 'newMatch', icon: 'football-outline', href: '/matches/new' },
  { name: 'appointRound', icon: 'grid-outline', href: '/board' },
  { name: 'registerReferee', icon: 'person-add-outline', href: '/referees/new' },
  { name: 'sendAlert', icon: 'megaphone-outline', href: '/sent-alerts/new' },
  { name: 'importFile', icon: 'cloud-upload-outline', href: '/import' },
  { name: 'exportFile', icon: 'download-outline', href: '/export' },
] as const;

/** The lime plus. It is an action that opens a menu, never a selected tab. */
export function CreateButton(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openRoute(href: Href): void {
    setIsOpen(false);
    router.push(href);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('navigation.create')}
        onPress={() => setIsOpen(true)}
        className="h-[58px] w-[58px] items-center justify-center rounded-full bg-lime active:opacity-70"
      >
        <Icon name="add" size={30} tone="black" />
      </Pressable>
      {isOpen && (
        <Sheet title={t('navigation.menuTitle')} onClose={() => setIsOpen(false)}>
          {MENU_ITEMS.map(({ name, icon, href }) => (
            <MenuRow
              key={name}
              icon={icon}
              label={t(`navigation.menu.${name}.label`)}
              description={t(`navigation.menu.${name}.description`)}
              onPress={() => openRoute(href)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
