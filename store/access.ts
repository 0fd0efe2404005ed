import type { SessionState } from './session';

/** The part of the app that the user may see. */
export type Access = 'signedOut' | 'onboarding' | 'employee' | 'verification' | 'lawyer';

export function selectAccess({ account }: SessionState): Access {
  if (!account) return 'signedOut';
  if (account.firm && account.firm.verificationStatus !== 'verified') return 'verification';
  if (account.role === 'lawyer') return 'lawyer';
  return account.hasRequiredConsents ? 'employee' : 'onboarding';
}
