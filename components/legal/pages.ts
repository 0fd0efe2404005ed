export const LEGAL_PAGES = ['terms', 'privacy', 'imprint'] as const;
