import { Component, type ReactNode } from "react";
import { reportCrash } from "../../services/device/crashReports";
import { PageFrame } from "../ui/PageFrame";
import { LoadFailure } from "./LoadFailure";

type CrashBoundaryProps = { children: ReactNode };

/** Keeps one page's fault from blanking the app. */
export class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: Error) {
    reportCrash(error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <PageFrame>
        <LoadFailure error={null} onRetry={() => this.setState({ crashed: false })} />
      </PageFrame>
    );
  }
}
