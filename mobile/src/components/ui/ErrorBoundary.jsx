import { Component } from "react";
import { ServicesContext } from "@/contexts/ServicesContext";

/** Reports a rendering error of `children` and renders `fallback`, a component that takes `onRetry`. */
export class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.context.crashReporter.recordError(error);
  }

  render() {
    const { fallback: Fallback, children } = this.props;
    if (!this.state.hasError) return children;
    return <Fallback onRetry={() => this.setState({ hasError: false })} />;
  }
}
