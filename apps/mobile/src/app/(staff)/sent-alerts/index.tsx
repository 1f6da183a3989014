export { SentAlertsScreen as default } from '@/features/sent-alerts/components/SentAlertsScreen';
