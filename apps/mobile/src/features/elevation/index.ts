export { ElevationSheet } from './presentation/elevation-sheet';
export { ElevationProvider } from './presentation/use-heights';
