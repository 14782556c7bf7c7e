import { Component, type ReactNode } from "react";

import { MessageScreen } from "@/components/ui/MessageScreen";
import { goHome } from "@/utils/navigation";

/** Wraps each screen, so that navigation, timers and notifications outlive a rendering error. */
export class ScreenErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  returnHome = () => {
    goHome();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <MessageScreen
        icon="alert-circle"
        tone="danger"
        title="Something went wrong"
        body="This screen could not be shown. Everything you have saved is safe."
        actionLabel="Back to Home"
        onAction={this.returnHome}
      />
    );
  }
}
