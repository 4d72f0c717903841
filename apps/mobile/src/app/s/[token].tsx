export { SharedRouteScreen as default } from '@/features/sharing';
