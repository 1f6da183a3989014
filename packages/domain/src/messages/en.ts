import { account } from './en/account';
import { alerts } from './en/alerts';
import { assignment } from './en/assignment';
import { attention } from './en/attention';
import { auth } from './en/auth';
import { availability } from './en/availability';
import { board } from './en/board';
import { calendar } from './en/calendar';
import { catalog } from './en/catalog';
import { common } from './en/common';
import { crew } from './en/crew';
import { eligibility } from './en/eligibility';
import { errors } from './en/errors';
import { exporting } from './en/exporting';
import { fairness } from './en/fairness';
import { feed } from './en/feed';
import { history } from './en/history';
import { importing } from './en/importing';
import { inbox } from './en/inbox';
import { lists } from './en/lists';
import { mail } from './en/mail';
import { matches } from './en/matches';
import { navigation } from './en/navigation';
import { people } from './en/people';
import { picker } from './en/picker';
import { profile } from './en/profile';
import { proposal } from './en/proposal';
import { push } from './en/push';
import { sentAlerts } from './en/sent-alerts';
import { statistics } from './en/statistics';
import { timeline } from './en/timeline';
import { validation } from './en/validation';

export const en = {
  account,
  alerts,
  assignment,
  attention,
  auth,
  availability,
  board,
  calendar,
  catalog,
  common,
  crew,
  eligibility,
  errors,
  exporting,
  fairness,
  feed,
  history,
  importing,
  inbox,
  lists,
  mail,
  matches,
  navigation,
  people,
  picker,
  profile,
  proposal,
  push,
  sentAlerts,
  statistics,
  timeline,
  validation,
};

export type Catalog = typeof en;

type ExtraPluralKey<Key> = Key extends `${infer Stem}_other`
  ? `${Stem}_${'two' | 'few' | 'many'}`
  : never;

type Translated<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Translated<Messages[Key]>;
} & Partial<Record<ExtraPluralKey<keyof Messages>, string>>;

/** Exactly the English keys, plus any plural categories that English lacks. */
export type TranslatedCatalog = Translated<Catalog>;
