import { CODE_LIFETIME_MS } from '../auth/one-time-code';
import type { CodePurpose } from '../auth/types';
import { MINUTE_MS } from '../common/time';
import type { Language } from '../messages/languages';
import { getTranslator } from '../messages/translator';
import type { MailContent, MailSettings } from './types';

/** Holds no name, address or link, since phones offer any six-digit number in it as the code. */
export function buildCodeMail(code: string, purpose: CodePurpose, language: Language): MailContent {
  const t = getTranslator(language);
  return {
    language,
    subject: t(`mail.code.${purpose}.subject`),
    sections: [
      {
        tone: 'primary',
        label: t('mail.code.label'),
        title: t(`mail.code.${purpose}.title`),
        body: t('mail.code.body', { minutes: CODE_LIFETIME_MS / MINUTE_MS }),
        code,
      },
    ],
    footer: [t(`mail.code.${purpose}.footer`)],
  };
}

export function buildTestMail({ publicUrl, association }: MailSettings): MailContent {
  const t = getTranslator(association.language);
  return {
    language: association.language,
    subject: t('mail.test.subject'),
    sections: [
      {
        tone: 'primary',
        label: t('mail.test.label'),
        title: t('mail.test.title'),
        body: t('mail.test.body'),
        link: { label: t('mail.links.signIn'), url: `${publicUrl}/app/` },
      },
    ],
    footer: [],
  };
}
