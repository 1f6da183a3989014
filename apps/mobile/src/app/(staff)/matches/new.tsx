export { NewMatchScreen as default } from '@/features/matches/components/NewMatchScreen';
