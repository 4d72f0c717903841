export { ProfileScreen as default } from '@/features/effort';
