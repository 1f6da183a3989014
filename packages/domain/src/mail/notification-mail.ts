import type { Timestamp } from '../common/time';
import { createDateFormatter } from '../messages/date-format';
import { getTranslator } from '../messages/translator';
import type { User } from '../users/types';
import { buildAssignmentSection, type SectionContext } from './assignment-section';
import { mergeNotices } from './selection';
import type { MailContent, MailSection, MailSettings, Notice } from './types';

type Recipient = Pick<User, 'fullName' | 'email' | 'role' | 'language' | 'active'>;

function buildSection(
  notice: Notice,
  recipient: Recipient,
  association: string,
  context: SectionContext,
): MailSection {
  const { t, publicUrl } = context;
  switch (notice.kind) {
    case 'alert':
      return {
        tone: 'warning',
        label: t('mail.alert.label'),
        title: notice.alert.title,
        body: notice.alert.body,
        link: { label: t('mail.links.alerts'), url: `${publicUrl}/app/alerts` },
      };
    case 'invitation':
      return {
        tone: 'primary',
        label: t('mail.invitation.label'),
        title: t('mail.invitation.title', { name: recipient.fullName }),
        body: t(`mail.invitation.body.${recipient.role}`, { association }),
        details: [{ label: t('mail.invitation.address'), value: recipient.email }],
        link: { label: t('mail.links.signIn'), url: `${publicUrl}/app/` },
      };
    default: {
      const section = buildAssignmentSection(notice, context);
      return recipient.active ? section : { ...section, link: undefined };
    }
  }
}

/** Formats `notices`, of which there is at least one, as a single mail. */
export function buildNotificationMail(
  notices: readonly Notice[],
  recipient: Recipient,
  { publicUrl, association }: MailSettings,
): MailContent {
  const { name, timeZone } = association;
  const language = recipient.language ?? association.language;
  const t = getTranslator(language);
  const formatDate = createDateFormatter(language, timeZone);
  const formatTime = (instant: Timestamp): string =>
    t('mail.zonedTime', { time: formatDate(instant, 'dateTime'), timeZone });

  const sections = mergeNotices(notices).map((notice) =>
    buildSection(notice, recipient, name, { t, formatTime, publicUrl }),
  );
  const [firstSection, ...otherSections] = sections;
  if (!firstSection) throw new Error('notices is empty; expected at least one notice');
  const { label, title } = firstSection;
  const awaitsAnswer = notices.some(({ kind }) => kind === 'offer' || kind === 'nudge');
  const count = otherSections.length;
  return {
    language,
    subject:
      count === 0
        ? t('mail.subject', { label, title })
        : t('mail.batchSubject', { label, title, count }),
    sections,
    footer: [
      t('mail.footer.sender', { name: recipient.fullName, association: name }),
      ...(awaitsAnswer ? [t('mail.footer.noReply')] : []),
    ],
  };
}
