export { default as ErrorBoundary } from './ErrorBoundary';
export { default as LoadErrorScreen } from './LoadErrorScreen';
