export { OwnAvailabilityScreen as default } from '@/features/availability/components/OwnAvailabilityScreen';
