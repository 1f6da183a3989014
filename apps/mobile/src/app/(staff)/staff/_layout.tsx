export { AdminStack as default } from '@/features/navigation/components/RoleStack';
