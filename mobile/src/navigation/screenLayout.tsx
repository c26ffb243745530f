import {
  Component,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ModalHost } from '../components/overlays/ModalHost';
import { EmptyState } from '../components/states/EmptyState';
import { Screen } from '../components/screen/Screen';
import { ScrollContent } from '../components/screen/ScrollContent';

interface BoundaryState {
  hasFailed: boolean;
}

/** Confines a rendering error to one screen, so that navigation and check-ins continue. React logs it. */
class ScreenErrorBoundary extends Component<PropsWithChildren, BoundaryState> {
  state: BoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Screen title="Tabard">
        <ScrollContent>
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title="This screen could not be shown"
            description="If it keeps happening, tell your IT administrator."
            action={{
              label: 'Try again',
              onPress: () => this.setState({ hasFailed: false }),
            }}
          />
        </ScrollContent>
      </Screen>
    );
  }
}

/** A navigator's `screenLayout`. */
export function renderScreenLayout({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <ScreenErrorBoundary>
      <ModalHost>{children}</ModalHost>
    </ScreenErrorBoundary>
  );
}
