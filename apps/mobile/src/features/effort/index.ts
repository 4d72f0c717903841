export { CalorieUnitList } from './presentation/calorie-unit-list';
export { EffortReadout } from './presentation/effort-readout';
export {
  EffortProvider,
  useCalorieUnitName,
  useSpeedKmh,
} from './presentation/profile-context';
export { useEffortDescriber } from './presentation/use-effort-describer';
export { ProfileScreen } from './presentation/profile-screen';
export { SpeedSheet } from './presentation/speed-sheet';
