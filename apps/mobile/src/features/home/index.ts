export { HomeScreen } from './presentation/home-screen';
export { NotFoundScreen } from './presentation/not-found-screen';
export { MapCentringProvider } from './presentation/map-centring-context';
export { PanelsProvider } from './presentation/panels-context';
