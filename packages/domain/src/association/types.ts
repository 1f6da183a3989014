import type { Language } from '../messages/languages';

export interface Association {
  name: string;
  /** IANA name of the zone that mail, files and imports use. */
  timeZone: string;
  /** ISO 3166 code of the country whose national phone number format is accepted. */
  country: string;
  /** The language of users who have not chosen one. */
  language: Language;
}
