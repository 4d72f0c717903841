export { ErrorScreen as ErrorBoundary } from '@/boot/error-screen';
export { RootLayout as default } from '@/boot/root-layout';
