import { Component, type ReactNode } from "react";

import { RouteErrorScreen } from "./route-error-screen";

interface BoundaryState {
  error: Error | null;
}

/**
 * Catches render errors without unmounting the store, as the root route's boundary would. It must
 * be inside AppLockGate, because its fallback can create a backup.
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
