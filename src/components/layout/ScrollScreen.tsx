import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from './keyboard-views';
import { usePageScrollStyles } from './page-margin';
import { Screen, type ScreenProps } from './Screen';

// Keeps a focused field's hint or error above the keyboard too.
const KEYBOARD_CLEARANCE = 64;
const CONTENT_STYLE = { flexGrow: 1, paddingBottom: 24 };

function PageScrollView({ children }: { children: ReactNode }): ReactNode {
  const { scrollViewStyle, contentStyle } = usePageScrollStyles();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={scrollViewStyle}
      contentContainerStyle={[CONTENT_STYLE, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** A screen whose content scrolls, and stays usable with the keyboard open. */
export function ScrollScreen({ children, ...props }: ScreenProps): ReactNode {
  return (
    <Screen {...props}>
      <PageScrollView>{children}</PageScrollView>
    </Screen>
  );
}
