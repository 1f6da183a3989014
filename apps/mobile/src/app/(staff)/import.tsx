export { ImportScreen as default } from '@/features/imports/components/ImportScreen';
