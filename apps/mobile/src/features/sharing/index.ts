export { ShareDialog } from './presentation/share-dialog';
export { SharingProvider } from './presentation/sharing-context';
export { SharedRouteScreen } from './presentation/viewer/shared-route-screen';
