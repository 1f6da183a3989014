import { accountEndpoints } from '@centrespot/domain/account/endpoints';
import { LANGUAGES, type Language } from '@centrespot/domain/messages/languages';
import { getTranslator } from '@centrespot/domain/messages/translator';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useFileDownload } from '@/shared/api/useFileDownload';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { MenuRow } from '@/shared/components/cards/MenuRow';
import { showErrorToast } from '@/shared/components/feedback/toast';
import { OptionSheet } from '@/shared/components/form/OptionSheet';
import { useSnapshot } from '@/shared/sync/useSnapshot';
import { usePreferences } from '../hooks/usePreferences';
import { DevicesSheet } from './DevicesSheet';

/** Each language is listed under its own name for itself. */
function getLanguageName(language: Language): string {
  return getTranslator(language)('common.languageName');
}

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const { user, savePreference } = usePreferences();
  const { association } = useSnapshot();
  const [openSheet, setOpenSheet] = useState<'language' | 'devices' | null>(null);
  const sessions = useApiQuery(
    accountEndpoints.listOwnSessions,
    {},
    { enabled: openSheet === 'devices' },
  );
  const download = useFileDownload(accountEndpoints.exportPersonalData);

  return (
    <InfoCard title={t('account.title')}>
      <MenuRow
        icon="language-outline"
        label={t('account.language.title')}
        description={user.language ? getLanguageName(user.language) : t('account.language.device')}
        onPress={() => setOpenSheet('language')}
      />
      <MenuRow
        icon="phone-portrait-outline"
        label={t('account.devices.title')}
        description={t('account.devices.description')}
        onPress={() => setOpenSheet('devices')}
      />
      <MenuRow
        icon="download-outline"
        label={t('account.download.title')}
        description={t(
          download.isPending ? 'common.states.loading' : 'account.download.description',
        )}
        onPress={() => download.mutate({}, { onError: showErrorToast })}
      />
      {openSheet === 'language' && (
        <OptionSheet
          title={t('account.language.title')}
          subtitle={t('account.language.mailLanguage', {
            language: getLanguageName(user.language ?? association.language),
          })}
          options={LANGUAGES.map((value) => ({ value, label: getLanguageName(value) }))}
          value={user.language}
          noneLabel={t('account.language.device')}
          onSelect={(language) => savePreference({ language })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'devices' && (
        <DevicesSheet query={sessions} onClose={() => setOpenSheet(null)} />
      )}
    </InfoCard>
  );
}
