import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from './ui/AppText';

/** Below this window width, at the normal text size, the longest username does not fit one line of a card. */
const MIN_SINGLE_LINE_WIDTH = 360;
const ZERO_WIDTH_SPACE = '\u200B';

interface UsernameProps extends Omit<ComponentProps<typeof AppText>, 'children'> {
  username: string;
}

/** Never truncates. Where space is short, it breaks between the words: `Dazzling` / `Flamingo88`. */
export function Username({ username, ...textProps }: UsernameProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  return (
    <AppText {...textProps}>
      {isNarrow ? username.replace(/([a-z])([A-Z])/g, `$1${ZERO_WIDTH_SPACE}$2`) : username}
    </AppText>
  );
}
