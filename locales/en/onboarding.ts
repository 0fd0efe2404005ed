import type * as de from '../de';

export const onboarding: typeof de.onboarding = {
  title: 'Good to know',
  deadline: {
    title: 'You have three weeks to file a claim',
    message:
      'Your claim must reach the labour court within three weeks of receiving the dismissal. After that, the dismissal usually stands, even if it is flawed.',
    caption: 'We count the\ndays with you',
  },
  privacy: {
    title: 'Your case stays your business',
    message:
      'Only you see your letter until you hand it to a law firm. It is stored encrypted on servers in Germany. You can delete everything at any time.',
    caption: 'Visible only\nto you',
  },
  disclaimer: {
    title: 'A first assessment, not legal advice',
    message:
      'The check is automated and not binding. You decide whether a law firm sees your case.',
    caption: 'Advice comes\nfrom a lawyer',
  },
  acceptTerms: 'I accept the terms of use.',
  acceptDisclaimer: 'I understand that the check is not legal advice.',
  consentMissing: 'Please confirm this to get started.',
  start: 'Get started',
};
