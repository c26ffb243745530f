import type { ReactNode } from 'react';
import { SplitPanes } from '../../../components/screen/SplitPanes';
import { useHasLargeText } from '../../../hooks/useHasLargeText';

const LIST_WIDTH = 300;

interface ActionPanesProps {
  /** Without it, `children` fill the screen and keep their state. */
  list: ReactNode;
  children: ReactNode;
}

/** The items beside the steps. With large text, they need half of the width. */
export function ActionPanes({ list, children }: ActionPanesProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <SplitPanes
      leftWidth={hasLargeText ? undefined : LIST_WIDTH}
      left={list}
      right={children}
    />
  );
}
