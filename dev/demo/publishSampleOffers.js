import { addDays, toLocalDate } from '../../domain/dates.js';

// The partners are fictional.
export const SAMPLE_OFFERS = [
  {
    id: 'vegetable-box',
    partner: 'Thistledown Growers',
    title: '25% off your first four vegetable boxes',
    detail:
      'Seasonal vegetables delivered weekly, with recipe cards. Enter the code at checkout. For new customers.',
    code: 'FOURFOLD-VEG25',
    validDayCount: 45,
  },
  {
    id: 'swimming-month',
    partner: 'Otterbrook Leisure',
    title: 'A free month of swimming',
    detail: 'Includes lane swimming and water aerobics. Show the code at reception.',
    code: 'FOURFOLD-SWIM',
    validDayCount: 120,
  },
  {
    id: 'blood-pressure-monitor',
    partner: 'Larkfield Pharmacy',
    title: '20% off an upper-arm blood pressure monitor',
    detail: 'A pharmacist checks the cuff size and shows you how to measure. One per member.',
    code: 'FOURFOLD-BP20',
    validDayCount: 240,
  },
  {
    id: 'walking-shoes',
    partner: 'Stile & Summit',
    title: '15% off walking shoes',
    detail: 'Valid online and in store, with a free fitting. Excludes sale items.',
    code: 'FOURFOLD-WALK15',
    validDayCount: 365,
  },
];

export async function publishSampleOffers(database, now) {
  for (const { id, partner, title, detail, code, validDayCount } of SAMPLE_OFFERS) {
    const validUntil = addDays(toLocalDate(now, 'UTC'), validDayCount);
    const values = [id, partner, title, detail, code, validUntil];
    await database.queryRows('SELECT admin.publish_offer($1, $2, $3, $4, $5, $6)', values);
  }
}
