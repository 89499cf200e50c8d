import { Component, type ReactNode } from "react";
import { RenderErrorActions } from "../components/Recovery/RenderErrorActions";
import { RenderErrorScreen } from "../screens/RenderErrorScreen";

/** The store and its listeners live above this boundary, so a session survives an error below it. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    const clearError = () => this.setState({ hasError: false });
    return (
      <RenderErrorScreen
        onRetry={clearError}
        footer={<RenderErrorActions onSessionClosed={clearError} />}
      />
    );
  }
}
