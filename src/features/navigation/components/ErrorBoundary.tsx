import { Component, type ReactNode } from 'react';

import { ErrorScreen } from '../screens/ErrorScreen';

/** Replaces the screens after a render error. Playback lives outside React, so it continues. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
