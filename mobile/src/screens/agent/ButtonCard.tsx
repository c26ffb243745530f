import type { ComponentProps, ReactNode } from 'react';
import { Card } from '../../components/cards/Card';
import { useWindowLayout } from '../../hooks/useWindowLayout';

interface ButtonCardProps extends Omit<
  ComponentProps<typeof Card>,
  'trailing'
> {
  /** A `Button` or a `ButtonRow`. */
  buttons: ReactNode;
}

/** A full-width card with its buttons beside the title in a wide window, otherwise at the bottom. */
export function ButtonCard({
  buttons,
  children,
  ...cardProps
}: ButtonCardProps): ReactNode {
  const { isWide } = useWindowLayout();
  return (
    <Card {...cardProps} trailing={isWide && buttons}>
      {children}
      {!isWide && buttons}
    </Card>
  );
}
