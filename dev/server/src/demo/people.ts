import { getCyclicItem } from '@centrespot/domain/test/cyclic-item';
import { userEndpoints, profileEndpoints } from '@centrespot/domain/users/endpoints';
import type { Category, Duty, User } from '@centrespot/domain/users/types';
import { deburr } from 'es-toolkit/string';
import { LOGINS } from '../logins';
import { CLUBS } from './clubs';
import type { DemoApi } from './demo-api';

export interface DemoPeople {
  assigner: User;
  /** The two referees with a test login. */
  referee: User;
  assistant: User;
  otherReferees: User[];
}

type RefereeFields = Pick<User, 'fullName' | 'email' | 'category' | 'duties'>;

const REFEREE_GROUPS: { category: Category; duties: Duty[]; names: string }[] = [
  {
    category: 'fifa',
    duties: ['referee'],
    names: 'Daniel Whitlock, Ingrid Sæther, Rafael Quintero',
  },
  { category: 'fifa', duties: ['assistant'], names: 'Priya Raman, Callum Reece, Zoë Hartigan' },
  {
    category: 'first',
    duties: ['referee'],
    names: 'Owen Pryce, Samira Haddad, Marcus Bellamy, Niamh O’Dowd, Jakub Zieliński, Leon Ashby',
  },
  {
    category: 'first',
    duties: ['assistant'],
    names: 'Erin Galloway, Kofi Amankwah, Lucía Ferrer, Tom Ridgewell, Hana Novák, Yusuf Demirci',
  },
  {
    category: 'second',
    duties: ['referee', 'assistant'],
    names: 'Alice Thorne, Ben Kowalski, Chloé Marchand, Dev Malhotra, Ewan Sinclair, Farah Nasser',
  },
  {
    category: 'second',
    duties: ['referee'],
    names: 'George Pellow, Isla Drummond, Jonas Lindqvist, Keira Maddox',
  },
  {
    category: 'regional',
    duties: ['referee', 'assistant'],
    names: 'Liam Farrow, Mei Tanaka, Noah Pemberton, Olivia Strand, Pádraig Keane, Rosa Almeida',
  },
  {
    category: 'regional',
    duties: ['assistant'],
    names: 'Sam Ellwood, Tariq Mansour, Una Brennan, Victor Osei, Will Hartley, Yasmin Cole',
  },
];

function createReferee(
  api: DemoApi,
  admin: User,
  fields: RefereeFields,
  index: number,
): Promise<User> {
  const { stadium } = getCyclicItem(CLUBS, index * 7);
  return api.callAs(admin, userEndpoints.createUser, {
    body: {
      ...fields,
      role: 'referee',
      // Ofcom reserves 07700 900000 to 900999 for fiction.
      phone: `+447700900${100 + index}`,
      licenceNo: `AFA-${2041 + index * 37}`,
      homeLat: stadium.lat + 0.05,
      homeLng: stadium.lng - 0.05,
    },
  });
}

export async function createPeople(api: DemoApi, admin: User): Promise<DemoPeople> {
  const assigner = await api.callAs(admin, userEndpoints.createUser, {
    body: { ...LOGINS.assigner, role: 'assigner', phone: '+447700900001' },
  });
  const referee = await createReferee(
    api,
    admin,
    { ...LOGINS.referee, category: 'first', duties: ['referee', 'assistant'] },
    0,
  );
  const assistant = await createReferee(
    api,
    admin,
    { ...LOGINS.assistant, category: 'first', duties: ['assistant'] },
    1,
  );

  const otherReferees: User[] = [];
  for (const { names, ...fields } of REFEREE_GROUPS) {
    for (const fullName of names.split(', ')) {
      const localPart = deburr(fullName).toLowerCase().replace(' ', '.').replace('’', '');
      const email = `${localPart}@centrespot.example`;
      const index = otherReferees.length + 2;
      otherReferees.push(await createReferee(api, admin, { ...fields, fullName, email }, index));
    }
  }

  const phoneSharers = [referee, assistant, ...otherReferees.filter((_, index) => index % 2 === 0)];
  for (const user of phoneSharers) {
    await api.callAs(user, profileEndpoints.updateProfile, { body: { sharesPhone: true } });
  }
  return { assigner, referee, assistant, otherReferees };
}
