import type { ApiClient } from '@short-video/client/api-client';
import {
  type ErrorReport,
  MAX_ERROR_MESSAGE_LENGTH,
  MAX_ERROR_STACK_LENGTH,
} from '@short-video/contract/error-reports';
import Constants from 'expo-constants';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';

const REPORT_TIMEOUT_MS = 1500;

/** Resolves within REPORT_TIMEOUT_MS. It never rejects, because that would be another uncaught error. */
function sendErrorReport(api: ApiClient, error: unknown, kind: ErrorReport['kind']): Promise<void> {
  const report = {
    kind,
    message: String(error).slice(0, MAX_ERROR_MESSAGE_LENGTH),
    stack: error instanceof Error ? (error.stack ?? '').slice(0, MAX_ERROR_STACK_LENGTH) : '',
    platform: `${Platform.OS} ${Platform.Version}`,
    appVersion: Constants.expoConfig?.version ?? '',
  };
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, REPORT_TIMEOUT_MS);
    const finishReport = (): void => {
      clearTimeout(timer);
      resolve();
    };
    api.reportError(report).then(finishReport, finishReport);
  });
}

export function useRenderErrorReport(error: Error): void {
  const { api } = useDependencies();
  useEffect(() => void sendErrorReport(api, error, 'render'), [api, error]);
}

/** Reports the errors that an error boundary cannot catch, such as those of event handlers and timers. */
export function useUncaughtErrorReports(): void {
  const { api } = useDependencies();
  useEffect(() => {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
      // The default handler ends a release build, so it runs after the report.
      void sendErrorReport(api, error, isFatal ? 'fatal' : 'uncaught').then(() => defaultHandler(error, isFatal));
    });
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  }, [api]);
}
