export { StaffStack as default } from '@/features/navigation/components/RoleStack';
