export { RefereesScreen as default } from '@/features/people/components/RefereesScreen';
