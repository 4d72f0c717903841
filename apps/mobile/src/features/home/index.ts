export { HomeScreen } from './presentation/home-screen';
export { NotFoundScreen } from './presentation/not-found-screen';
export { ViewsProvider } from './presentation/views-context';
export { PanelsProvider } from './presentation/panels-context';
