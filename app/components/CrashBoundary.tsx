import { t } from 'i18next';
import { Component, type ContextType, type ReactNode } from 'react';
import { ServicesContext } from '../contexts/services';
import { EmptyState } from './EmptyState';

/** Reports an error thrown while rendering, and offers a fresh try in place of a blank screen. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  static contextType = ServicesContext;
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(error: Error): void {
    (this.context as ContextType<typeof ServicesContext>)?.crashes.record(error);
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const action = { label: t('account.tryAgain'), icon: 'refresh', onPress: () => this.setState({ crashed: false }) } as const;
    return (
      <EmptyState icon="error-outline" tone="danger" title={t('account.crashTitle')} message={t('account.crashMessage')} action={action} />
    );
  }
}
