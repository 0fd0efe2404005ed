import type { Answers } from '@/lib/answers';
import type { PreparedFile } from '@/lib/filePicking';

export const PHOTO: PreparedFile = {
  kind: 'image',
  uri: 'file:///cache/photo.jpg',
  mimeType: 'image/jpeg',
  width: 1800,
  height: 2400,
};
export const PDF: PreparedFile = {
  kind: 'pdf',
  uri: 'file:///cache/letter.pdf',
  name: 'Kündigung.pdf',
};

export const ANSWERS: Answers = {
  receivedDate: '2025-03-05',
  employerName: null,
  employmentStart: null,
  employerSize: 'over_20',
  worksCouncil: 'yes',
  signerIsPrincipal: 'no',
  monthlyGross: null,
  age: null,
  specialProtections: [],
  hasSpecialProtectionConsent: false,
  hasLegalInsurance: 'unknown',
};
