export { BoardScreen as default } from '@/features/board/components/BoardScreen';
