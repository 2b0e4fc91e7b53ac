import {Component, type PropsWithChildren, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CrashReporter} from '../device/accountServices';
import {reportError} from '../utils/crashReports';
import {ErrorState} from './EmptyState';
import {Screen} from './Screen';

export function CrashScreen({onRetry}: {onRetry: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        onRetry={onRetry}
      />
    </Screen>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  PropsWithChildren<{crashReporter: CrashReporter}>,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  override componentDidCatch(error: unknown): void {
    reportError(this.props.crashReporter, error);
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
