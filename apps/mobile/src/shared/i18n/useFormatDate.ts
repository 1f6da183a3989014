import { createDateFormatter, type FormatDate } from '@centrespot/domain/messages/date-format';
import { useLanguage } from './useLanguage';

/** Returns a formatter for the user's language and the device's time zone. */
export function useFormatDate(): FormatDate {
  return createDateFormatter(useLanguage());
}
