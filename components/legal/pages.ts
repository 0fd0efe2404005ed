export const LEGAL_PAGES = ['terms', 'privacy', 'imprint'] as const;

export type LegalPage = (typeof LEGAL_PAGES)[number];
