import { Component, type ReactNode } from 'react';
import { ERROR_MESSAGES } from '../text/messages';
import { BrandedScreen } from './branded-screen';
import { Button } from './buttons';
import { EmptyState } from './empty-state';

/** Offers to remount the screens after a rendering error. A running export is unaffected. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <BrandedScreen>
        <EmptyState icon="alert-circle-outline" {...ERROR_MESSAGES.internal}>
          <Button label="Try again" onPress={() => this.setState({ hasFailed: false })} />
        </EmptyState>
      </BrandedScreen>
    );
  }
}
