export { FairnessScreen as default } from '@/features/fairness/components/FairnessScreen';
