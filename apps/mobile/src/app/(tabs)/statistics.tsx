export { StatisticsScreen as default } from '@/features/statistics/components/StatisticsScreen';
