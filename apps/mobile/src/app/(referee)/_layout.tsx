export { RefereeStack as default } from '@/features/navigation/components/RoleStack';
