import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Groups the digits of an E.164 number, as in "+44 7700 900123". */
export function formatPhoneNumber(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
