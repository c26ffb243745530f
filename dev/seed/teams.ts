import { TABLET_MODELS, type TabletModel } from '../simulation/tabletModels';
import { STANDARD_POLICY_NAME } from './policies';

export const DEMO_CODE_GROUP_NAME = 'Head Office';

export interface Team {
  /** The tablets of "Van" are "Van 01", "Van 02" and so on, in the order of `modelsByMember`. */
  name: string;
  groupName: string;
  costCentre: string;
  /** From purchase to enrollment. */
  tabletAgeDays: number;
  enrolledDaysAgo: number;
  /** HH:mm in UTC, after enrollment at 08:00. */
  checkinTime: string;
  /** The policies of its group. */
  policyNames: string[];
  /** Null for a team on mobile data. */
  wifiSsid: string | null;
  modelsByMember: Record<string, TabletModel>;
}

const {
  ipad9,
  ipad10,
  ipadAir,
  ipadMini,
  galaxyTabActive5,
  galaxyTabS9,
  zebraEt40,
} = TABLET_MODELS;

const DEPOT_SETTINGS = {
  policyNames: ['Depot Wi-Fi'],
  wifiSsid: 'Alderway Depot',
};

export const TEAMS: Team[] = [
  {
    name: 'Leeds Warehouse',
    groupName: 'Leeds Warehouse',
    costCentre: 'Warehousing',
    tabletAgeDays: 300,
    enrolledDaysAgo: 112,
    checkinTime: '08:24',
    ...DEPOT_SETTINGS,
    modelsByMember: {
      'Tomasz Wójcik': zebraEt40,
      'Aisha Rahman': zebraEt40,
      'Callum Firth': zebraEt40,
      'Ionuț Popescu': zebraEt40,
      'Grace Adeyemi': zebraEt40,
      'Dean Hartley': zebraEt40,
      'Rūta Kazlauskienė': zebraEt40,
      'Imran Siddiqui': zebraEt40,
      'Becky Thornton': galaxyTabActive5,
      'Kwame Boateng': galaxyTabActive5,
      'Marta Nováková': galaxyTabActive5,
      'Lewis Ackroyd': galaxyTabActive5,
      'Linh Nguyễn': galaxyTabActive5,
      'Owen Pritchard': galaxyTabActive5,
    },
  },
  {
    name: 'Van',
    groupName: 'Vans',
    costCentre: 'Transport',
    tabletAgeDays: 14,
    enrolledDaysAgo: 98,
    checkinTime: '09:11',
    policyNames: ['Delivery vans'],
    wifiSsid: null,
    modelsByMember: {
      "Seán O'Donnell": galaxyTabActive5,
      'Harpreet Gill': galaxyTabActive5,
      'Marcus Bell': galaxyTabActive5,
      'Inês Carvalho': galaxyTabActive5,
      'Yusuf Demir': galaxyTabActive5,
      'Fiona MacLeod': galaxyTabActive5,
      'Andrzej Zieliński': galaxyTabActive5,
      'Tendai Moyo': galaxyTabActive5,
      'Rhys Morgan': galaxyTabActive5,
      'Carla Jiménez': ipadMini,
      'Abdi Warsame': ipadMini,
      'Joanne Pickles': ipadMini,
      'Nikos Pappas': ipadMini,
      'Craig Sutherland': ipadMini,
    },
  },
  {
    name: 'Sales',
    groupName: 'Sales',
    costCentre: 'Sales',
    tabletAgeDays: 150,
    enrolledDaysAgo: 64,
    checkinTime: '10:37',
    policyNames: ['Field sales'],
    wifiSsid: null,
    modelsByMember: {
      'Amélie Fournier': ipadAir,
      'Daniel Okafor': ipadAir,
      'Hannah Lindström': ipadAir,
      'Jörg Baumann': ipadAir,
      'Mei-Ling Chen': ipadAir,
      'Oliver Ashworth-Greaves': ipadAir,
      'Nadia Haddad': ipadAir,
      'Rohan Mehta': ipadAir,
      'Siobhán Kelly': ipadAir,
      'Matteo Ricci': ipadAir,
    },
  },
  {
    name: 'Trade Counter',
    groupName: 'Trade Counter',
    costCentre: 'Retail',
    tabletAgeDays: 645,
    enrolledDaysAgo: 45,
    checkinTime: '11:52',
    ...DEPOT_SETTINGS,
    modelsByMember: {
      'Zoë Marsden': ipad10,
      'Bilal Hussain': ipad10,
      'Keith Broadbent': ipad10,
      'Lucía Peña': ipad10,
      'Femi Oladipo': ipad10,
      'Megan Lister': ipad9,
      'Arjun Nair': ipad9,
      'Paul Dyson': ipad9,
      'Eszter Kovács': ipad9,
    },
  },
  {
    name: 'Head Office',
    groupName: DEMO_CODE_GROUP_NAME,
    costCentre: 'Administration',
    tabletAgeDays: 10,
    enrolledDaysAgo: 27,
    checkinTime: '13:06',
    policyNames: [STANDARD_POLICY_NAME],
    wifiSsid: 'Alderway Staff',
    modelsByMember: {
      'Eleanor Whitaker': ipadAir,
      'Kenji Watanabe': ipadAir,
      'Fatima El-Amin': galaxyTabS9,
      'Ben Goldberg': ipad10,
      'Chloé Martin': galaxyTabS9,
      'Victor Mensah': ipad10,
    },
  },
  {
    name: 'Bristol Depot',
    groupName: 'Bristol Depot',
    costCentre: 'Warehousing',
    tabletAgeDays: 12,
    enrolledDaysAgo: 9,
    checkinTime: '14:43',
    ...DEPOT_SETTINGS,
    modelsByMember: {
      'Jasmine Clarke': galaxyTabActive5,
      'Mihai Ionescu': zebraEt40,
      'Tom Penhaligon': zebraEt40,
      'Ayşe Çelik': galaxyTabS9,
      'Leon Campbell': galaxyTabS9,
      'Sofia Petrova': ipad10,
      'Gareth Bevan': ipad10,
      'Hodan Ali': ipad10,
    },
  },
];
