import { Component, type ReactNode } from "react";

import { RouteErrorScreen } from "./route-error-screen";

interface BoundaryState {
  error: Error | null;
}

/**
 * Catches render errors below StoreGate. The root route's boundary would unmount the store, so it
 * could not queue the crash event, and its retry would reopen the database.
 */
export class StoreErrorBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  state: BoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): BoundaryState {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <RouteErrorScreen error={error} retry={async () => this.setState({ error: null })} />;
  }
}
