export { BookLayout as default } from '../../features/shell/book-layout';
export { CrashScreen as ErrorBoundary } from '../../features/shell/crash-screen';
