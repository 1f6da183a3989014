import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Address books wrap a copied number in invisible text direction marks. */
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;

/**
 * Returns `text` in E.164, or null when it is not a possible phone number. A number without an
 * international prefix is read as a national number of `country`.
 */
export function parsePhoneNumber(text: string, country?: string): string | null {
  const defaultCountry = country !== undefined && isSupportedCountry(country) ? country : undefined;
  const visibleText = text.replace(FORMAT_CHARACTER_PATTERN, '');
  const phoneNumber = parsePhoneNumberFromString(visibleText, { defaultCountry, extract: false });
  // `isValid` would also refuse ranges allocated after the library's metadata was published.
  return phoneNumber?.isPossible() && !phoneNumber.ext ? phoneNumber.number : null;
}
