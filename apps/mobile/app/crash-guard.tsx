import { Component, type ReactNode } from 'react';
import { TroubleScreen } from '@/components/sign-in/trouble-screen';
import { removeSaved } from '@/lib/storage/saved-values';

export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };
  private hasRetried = false;

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  // A second crash may come from saved offers, and those can be downloaded again.
  private async recover(): Promise<void> {
    if (this.hasRetried) await removeSaved('cache');
    this.hasRetried = true;
    this.setState({ crashed: false });
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <TroubleScreen trouble="crashed" onRetry={() => void this.recover()} />;
  }
}
