export { default as RoutinesScreen } from './RoutinesScreen';
