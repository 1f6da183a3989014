export { RootLayout as default } from '@/features/navigation/components/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/components/CrashScreen';
