import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Component, type PropsWithChildren, type ReactNode } from "react";
import Button from "@/components/common/Button";
import EmptyState from "@/components/common/EmptyState";
import Screen from "@/components/common/Screen";

export type ErrorBoundaryProps = PropsWithChildren<{ onError: () => void }>;
type ErrorBoundaryState = { hasError: boolean };

export default class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          tone="error"
          title="Something went wrong"
          message="Curbsign couldn’t show that screen. Everything you saved or sent is safe."
        >
          <Button
            label="Start again"
            onPress={() => this.setState({ hasError: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
