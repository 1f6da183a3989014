import type { Day } from 'date-fns';
import { useLocales } from 'expo-localization';

const MONDAY = 1;

/** Firefox lacks `getWeekInfo`, whose days run from Monday (1) to Sunday (7). */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** Reads the browser's locale, for which expo-localization reports no first weekday. */
export function useWeekStart(): Day {
  const [{ languageTag }] = useLocales();
  const locale: LocaleWithWeekInfo = new Intl.Locale(languageTag);
  return ((locale.getWeekInfo?.().firstDay ?? MONDAY) % 7) as Day;
}
