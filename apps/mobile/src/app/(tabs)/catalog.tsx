export { CatalogScreen as default } from '@/features/catalog/components/CatalogScreen';
