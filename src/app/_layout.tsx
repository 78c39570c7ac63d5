export { UnexpectedErrorScreen as ErrorBoundary } from '../shell/ErrorScreens';
export { RootLayout as default } from '../shell/RootLayout';
