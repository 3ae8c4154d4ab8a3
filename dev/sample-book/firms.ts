import { NO_BROKERAGE } from '@dealbook/domain/brokerage/brokerage-rate';
import { newContact, type NewContact } from '@dealbook/domain/contacts/contact';
import type { TradeRole } from '@dealbook/domain/workspaces/workspace';

/** The firms that trade with each other. They and their people are invented; the towns are real. */
export interface Market {
  sellers: readonly NewContact[];
  buyers: readonly NewContact[];
}

type FirmMaker = (firm: string, name: string, city: string) => NewContact;

function trading(...categories: TradeRole[]): FirmMaker {
  return (firm, name, city) => newContact({ firm, name, city, categories });
}

const seller = trading('seller');
const buyer = trading('buyer');
const mill = trading('buyer', 'seller');

const TRADERS: readonly NewContact[] = [
  {
    ...seller('Malwa Agro', 'Rajesh Patidar', 'Dewas'),
    addressLine: '14 Krishi Upaj Mandi, Dewas',
    brokerage: { ...NO_BROKERAGE, seller: { basis: 'per_quintal', rateMilli: 8000 } },
  },
  seller('Narmada Grains', 'Anil Tiwari', 'Harda'),
  seller('महाकाल ट्रेडर्स', 'सुरेश राठौर', 'उज्जैन'),
  seller('Vidarbha Pulses', 'Nitin Deshmukh', 'Akola'),
  seller('Hadoti Trading Co.', 'Mahavir Jain', 'Kota'),
  seller('Betwa Commodities', 'Deepak Sahu', 'Vidisha'),
  seller('श्री सांवरिया ट्रेडिंग', 'गोपाल धाकड़', 'नीमच'),
  seller('Manjara Agro', 'Sachin Kulkarni', 'Latur'),
  seller('જલારામ ટ્રેડર્સ', 'હિતેશ ઠક્કર', 'રાજકોટ'),
  seller('Chambal Traders', 'Imran Mansoori', 'Shamgarh'),
  seller('Sanchi Grain House', 'Pankaj Nema', 'Bareli'),
  seller('Kekri Anaj Bhandar', 'Om Prakash Soni', 'Kekri'),
];

const DAL_MILLS: readonly NewContact[] = [
  {
    ...mill('Shree Ganesh Dal Mill', 'Manoj Agrawal', 'Indore'),
    addressLine: '27 Palda Industrial Area, Indore',
    notes: 'No unloading on Sundays',
  },
  mill('श्री बालाजी दाल मिल', 'विनोद गुप्ता', 'कटनी'),
  mill('Annapurna Pulses', 'Kavita Maheshwari', 'Jalgaon'),
  mill('Rajwada Dal Udyog', 'Sanjay Goyal', 'Indore'),
  mill('અંબિકા પલ્સ મિલ', 'જયેશ પટેલ', 'વાસદ'),
  mill('Satpura Dal Industries', 'Harpreet Chhabra', 'Pipariya'),
  mill('Orange City Pulses', 'Prakash Wadhwani', 'Nagpur'),
];

export const MARKETS = {
  pulses: { sellers: TRADERS, buyers: DAL_MILLS },
  dal: {
    sellers: DAL_MILLS,
    buyers: [
      buyer('Mehta Traders', 'Paresh Mehta', 'Mumbai'),
      buyer('Yamuna Kirana Depot', 'Ashok Bansal', 'Delhi'),
      buyer('Deccan Provisions', 'Farida Shaikh', 'Pune'),
      buyer('Marina Wholesale', 'S. Murugan', 'Chennai'),
    ],
  },
  grain: {
    sellers: TRADERS,
    buyers: [
      buyer('Kshipra Foods', 'Alok Mittal', 'Pithampur'),
      buyer('Nimar Agro Industries', 'Rekha Yadav', 'Khandwa'),
    ],
  },
  cotton: {
    sellers: [
      seller('Shreeji Ginning', 'Bharat Kanani', 'Babra'),
      seller('ખોડિયાર કોટન', 'રમેશ વઘાસિયા', 'જેતપુર'),
      seller('Nimar Fibres', 'Ajay Tayal', 'Sendhwa'),
    ],
    buyers: [
      buyer('Kaveri Spinners', 'R. Selvam', 'Coimbatore'),
      buyer('Sutlej Yarn House', 'Gurmeet Arora', 'Ludhiana'),
    ],
  },
  steel: {
    sellers: [seller('Raipur Rolling', 'Vikas Kedia', 'Raipur')],
    buyers: [
      buyer('Patel Steel', 'Kiran Patel', 'Indore'),
      buyer('Lakeside Builders Supply', 'Yusuf Ali', 'Bhopal'),
    ],
  },
} satisfies Record<string, Market>;

export const FIRMS = [
  ...new Set(Object.values(MARKETS).flatMap(({ sellers, buyers }) => [...sellers, ...buyers])),
];

/** +91 90000 00001 and so on. */
export function placeholderPhone(number: number): string {
  return `+9190000${String(number).padStart(5, '0')}`;
}
