import { Component } from 'react';

import { logError } from '../../utils/logError';
import StatusScreen from './StatusScreen';

/** Catches render errors. `renderContent(isAfterError)` is mounted again when the user goes back. */
export default class ErrorBoundary extends Component {
  state = { hasError: false, isAfterError: false };

  static getDerivedStateFromError() {
    return { hasError: true, isAfterError: true };
  }

  componentDidCatch(error) {
    logError('Render', error);
  }

  handleReset = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.renderContent(this.state.isAfterError);

    return (
      <StatusScreen
        title="Something went wrong"
        message="That screen couldn’t be shown. Your routines and history are safe."
        actionLabel="Back to routines"
        onAction={this.handleReset}
      />
    );
  }
}
