export { HomeRedirect as default } from '@/features/navigation/components/HomeRedirect';
