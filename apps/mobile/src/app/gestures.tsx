export { GesturesScreen as default } from '@/features/drawing';
