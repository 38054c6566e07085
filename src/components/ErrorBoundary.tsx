import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { StateMessage } from './StateMessage';

interface ErrorBoundaryProps {
  onError(error: Error): void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <StateMessage
        icon="triangle-exclamation"
        color="dangerText"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        action={{
          label: t('actions.retry'),
          onPress: () => this.setState({ hasError: false }),
        }}
      />
    );
  }
}
