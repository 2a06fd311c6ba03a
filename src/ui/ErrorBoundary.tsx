import { Component, type ReactNode } from 'react';

import { ErrorView } from './ErrorView';
import { Screen } from './Screen';

type Props = { children: ReactNode };
type State = { hasError: boolean };

export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen background="page" edges={['top', 'bottom']}>
        <ErrorView
          title="Something went wrong"
          message="Ansero couldn’t show this screen."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
