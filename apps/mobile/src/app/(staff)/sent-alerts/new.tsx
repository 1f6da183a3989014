export { SendAlertScreen as default } from '@/features/sent-alerts/components/SendAlertScreen';
