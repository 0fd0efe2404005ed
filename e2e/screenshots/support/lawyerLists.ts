import { addDays, lightFormat } from 'date-fns';

import type { FirmCase, PoolCase, PoolSummary } from '@/api/generated';

import { startInstant } from '../../support/settings';

const CLIENT_NAMES = ['Lena Vorlage', 'Maximiliane Muster-Hohenzollern', 'Ali Örnek', 'Tom Probe'];
const EMPLOYER_NAMES = [
  'Elbtal Software AG',
  'Gebäudereinigung Schmidt-Hohenlohe & Söhne GmbH & Co. KG',
  null,
];

const SUMMARIES: (PoolSummary | null)[] = [
  {
    checks: [
      { code: 'notice_period', verdict: 'issue' },
      { code: 'authority', verdict: 'issue' },
      { code: 'works_council', verdict: 'unclear' },
    ],
    successEstimate: 'high',
    severanceMin: '121000',
    severanceMax: '242000',
  },
  {
    checks: [{ code: 'written_form', verdict: 'pass' }],
    successEstimate: 'low',
    severanceMin: null,
    severanceMax: null,
  },
  { checks: [], successEstimate: null, severanceMin: null, severanceMax: null },
  null,
];

function computeDeadline(daysLeft: number): string {
  return lightFormat(addDays(startInstant, daysLeft), 'yyyy-MM-dd');
}

function pickCyclically<Value>(values: Value[], index: number): Value {
  return values[index % values.length]!;
}

export function buildPoolCases(firstDaysLeft: number, caseCount: number): PoolCase[] {
  return Array.from({ length: caseCount }, (_, index) => ({
    id: `pool-${firstDaysLeft}-${index}`,
    region: pickCyclically(['20', '21', '22'], index),
    deadlineDate: computeDeadline(firstDaysLeft + Math.floor(index / 2)),
    summary: pickCyclically(SUMMARIES, index),
  }));
}

export function buildFirmCases(status: FirmCase['status'], caseCount: number): FirmCase[] {
  const isClosed = status === 'closed';
  return Array.from({ length: caseCount }, (_, index) => ({
    id: `${status}-${index}`,
    reference: `A1B2C3${String(index).padStart(2, '0')}`,
    status,
    clientName: pickCyclically(CLIENT_NAMES, index),
    employerName: pickCyclically(EMPLOYER_NAMES, index),
    deadlineDate: computeDeadline(index - 1),
    claimFiledDate: index >= 20 ? computeDeadline(-2) : null,
    acceptedAt: startInstant,
    acceptedByUserId: null,
    acceptedByName: 'RAin Erika Muster',
    conflictClearedAt: index % 7 === 2 ? null : startInstant,
    closedAt: isClosed ? startInstant : null,
    outcome: isClosed ? pickCyclically(['settled', 'court', 'no_mandate'] as const, index) : null,
    unreadCount: pickCyclically([0, 12, 0, 1], index),
  }));
}
