import type { TranslatedCatalog } from './en';
import { account } from './es/account';
import { alerts } from './es/alerts';
import { assignment } from './es/assignment';
import { attention } from './es/attention';
import { auth } from './es/auth';
import { availability } from './es/availability';
import { board } from './es/board';
import { calendar } from './es/calendar';
import { catalog } from './es/catalog';
import { common } from './es/common';
import { crew } from './es/crew';
import { eligibility } from './es/eligibility';
import { errors } from './es/errors';
import { exporting } from './es/exporting';
import { fairness } from './es/fairness';
import { feed } from './es/feed';
import { history } from './es/history';
import { importing } from './es/importing';
import { inbox } from './es/inbox';
import { lists } from './es/lists';
import { mail } from './es/mail';
import { matches } from './es/matches';
import { navigation } from './es/navigation';
import { people } from './es/people';
import { picker } from './es/picker';
import { profile } from './es/profile';
import { proposal } from './es/proposal';
import { push } from './es/push';
import { sentAlerts } from './es/sent-alerts';
import { statistics } from './es/statistics';
import { timeline } from './es/timeline';
import { validation } from './es/validation';

export const es: TranslatedCatalog = {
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
