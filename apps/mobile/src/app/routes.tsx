export { RoutesScreen as default } from '@/features/library';
