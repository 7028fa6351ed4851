import type { ReactNode } from 'react';
import { useUncaughtErrorReports } from '../features/error-reports/use-error-reports';
import { RootLayout } from '../navigation/RootLayout';

export { CrashScreen as ErrorBoundary } from '../features/error-reports/CrashScreen';

export default function Layout(): ReactNode {
  useUncaughtErrorReports();
  return <RootLayout />;
}
