import type { Account } from '@/api/generated';

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 'account-1',
    email: 'anna@example.com',
    role: 'employee',
    locale: 'en',
    hasConsents: true,
    ...overrides,
  };
}
