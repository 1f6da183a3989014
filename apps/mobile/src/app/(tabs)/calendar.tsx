export { CalendarScreen as default } from '@/features/calendar/components/CalendarScreen';
