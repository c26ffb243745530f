export { renderScreenLayout as renderWithErrorBoundary } from './screenLayout';
