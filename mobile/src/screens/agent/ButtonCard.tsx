import type { ComponentProps, ReactNode } from 'react';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { useWindowLayout } from '../../hooks/useWindowLayout';

interface ButtonCardProps extends Omit<
  ComponentProps<typeof Card>,
  'trailing' | 'onPress'
> {
  button: ComponentProps<typeof Button>;
}

/** A full-width card with one button: beside the title in a wide window, otherwise at the bottom. */
export function ButtonCard({
  button,
  children,
  ...cardProps
}: ButtonCardProps): ReactNode {
  const { isWide } = useWindowLayout();
  return (
    <Card {...cardProps} trailing={isWide && <Button {...button} />}>
      {children}
      {!isWide && <Button {...button} />}
    </Card>
  );
}
