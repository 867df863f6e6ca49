import { Component } from 'react';

import RecoveryScreen from './RecoveryScreen';

/** Replaces children with RecoveryScreen after a render error. onReset runs before they mount again. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleRetry = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render() {
    return this.state.hasError ? (
      <RecoveryScreen onRetry={this.handleRetry} />
    ) : (
      this.props.children
    );
  }
}
