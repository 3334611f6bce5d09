import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { Text } from '../primitives/Text';

export function SectionHeading({ children }: { children: string }): ReactNode {
  return (
    <Text headingLevel={2} variant="section" color="accentText" style={styles.heading}>
      {children}
    </Text>
  );
}

/** Explanatory text inside a section. */
export function SectionNote({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="small" color="secondaryText" style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SIZES.gutter, paddingTop: 20, paddingBottom: 4 },
  note: { paddingHorizontal: SIZES.gutter, paddingVertical: 4 },
});
