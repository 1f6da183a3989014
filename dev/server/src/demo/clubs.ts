import type { CreateStadiumInput } from '@centrespot/domain/catalog/schemas';

export const ASSOCIATION_NAME = 'Alderland Football Association';

export interface Club {
  name: string;
  stadium: CreateStadiumInput;
}

type ClubRow = [
  city: string,
  suffix: string,
  stadium: string,
  address: string,
  lat: number,
  lng: number,
];

const CLUB_ROWS: ClubRow[] = [
  ['Harwick', 'United', 'Quayside Stadium', '1 Quay Road', 53.41, -2.93],
  ['Kingsmere', 'City', 'Crown Park', '40 Regent Avenue', 53.47, -2.25],
  ['Stonebrook', 'Rovers', 'The Old Quarry', '12 Mason Street', 53.79, -1.76],
  ['Ashcombe', 'Athletic', 'Ashcombe Arena', '200 Ring Road', 52.95, -1.16],
  ['Port Ellery', 'Town', 'Lighthouse Ground', '7 Harbour Walk', 53.75, -0.36],
  ['Redmoor', 'Wanderers', 'Foundry Lane', '88 Foundry Lane', 53.39, -1.46],
  ['Wexbridge', 'Albion', 'Riverside Park', '3 Bridge End', 53.01, -2.18],
  ['Thornfield', 'County', 'Hawthorn Road', '56 Hawthorn Road', 53.96, -1.09],
  ['Marlow Vale', 'FC', 'The Meadow', '9 Orchard Way', 52.71, -2.75],
  ['Eastcliff', 'Mariners', 'Seaview', '21 Marine Parade', 54.08, -0.21],
  ['Dunholt', 'Rangers', 'Castle Field', '2 Castle Hill', 54.05, -2.79],
  ['Oakhaven', 'Borough', 'Acorn Park', '15 Station Road', 53.23, -0.55],
  ['Bramwick', 'Town', 'Mill Lane', '64 Mill Lane', 53.65, -1.79],
  ['St Orrin', 'Celtic', 'Abbey Ground', '5 Priory Close', 53.19, -2.88],
  ['Fenwold', 'Harriers', 'Windmill Road', '31 Windmill Road', 52.91, -0.64],
  ['Larkhill Spa', 'FC', 'Pavilion Gardens', '18 Spa Terrace', 53.26, -1.91],
];

/** Invented clubs. The first eight play in the top division. */
export const CLUBS: Club[] = CLUB_ROWS.map(([city, suffix, name, address, lat, lng]) => ({
  name: `${city} ${suffix}`,
  stadium: { name, city, address, lat, lng },
}));
