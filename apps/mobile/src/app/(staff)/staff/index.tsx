export { StaffScreen as default } from '@/features/people/components/StaffScreen';
