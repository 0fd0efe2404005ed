/** Returns the `tel:` URL of a number as people write it, such as `+49 (0)40 / 123-45`. */
export function toTelephoneUrl(phoneNumber: string): string {
  // The trunk prefix "(0)" is dialled only without a country code.
  const dialledNumber = phoneNumber.replace(/^(.*\d.*?)\(0\)/, '$1');
  return `tel:${dialledNumber.replace(/[^\d+]/g, '')}`;
}
