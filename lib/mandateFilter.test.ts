import { EMPTY_FILTER, filterMandates } from './mandateFilter';

const MANDATES = [
  {
    reference: 'AB12CD34',
    clientName: 'Jana Beispiel',
    employerName: 'Müller & Söhne KG',
    acceptedByUserId: 'lawyer-1',
    unreadCount: 0,
  },
  {
    reference: 'EF56AB78',
    clientName: 'Tom Probe',
    employerName: null,
    acceptedByUserId: 'lawyer-2',
    unreadCount: 2,
  },
];

test.each([
  [{}, ['Jana Beispiel', 'Tom Probe']],
  [{ search: ' MÜLLER  jana ' }, ['Jana Beispiel']],
  [{ search: 'ef56' }, ['Tom Probe']],
  [{ search: 'jana probe' }, []],
  [{ mine: true }, ['Jana Beispiel']],
  [{ unread: true }, ['Tom Probe']],
])('the filter %j keeps %j', (changes, expectedNames) => {
  const mandates = filterMandates(MANDATES, { ...EMPTY_FILTER, ...changes }, 'lawyer-1');

  expect(mandates.map(({ clientName }) => clientName)).toEqual(expectedNames);
});
