import type { ComponentProps, ReactNode } from 'react';
import { AppText } from './AppText';

const ZERO_WIDTH_SPACE = '\u200B';
/** An address of this length fits a phone's row, also with large text. */
const MAX_UNBROKEN_EMAIL_LENGTH = 15;

function insertLineBreakOpportunities(word: string): string {
  const isLongEmail =
    word.includes('@') && word.length > MAX_UNBROKEN_EMAIL_LENGTH;
  // The last dot is excluded, so that the top-level domain is never alone on a line.
  return isLongEmail
    ? word.replace(/[@.](?=.*\.)/g, `$&${ZERO_WIDTH_SPACE}`)
    : word;
}

/**
 * Wraps a long e-mail address after its "@" or a dot, where iOS would wrap it mid-word.
 * It cannot be selectable, because a copy would contain the zero-width spaces.
 */
export function BreakableText({
  children,
  ...textProps
}: Omit<ComponentProps<typeof AppText>, 'selectable'>): ReactNode {
  if (typeof children !== 'string' || !children.includes('@')) {
    return <AppText {...textProps}>{children}</AppText>;
  }
  return (
    <AppText {...textProps} aria-label={children} selectable={false}>
      {children.replace(/\S+/g, insertLineBreakOpportunities)}
    </AppText>
  );
}
