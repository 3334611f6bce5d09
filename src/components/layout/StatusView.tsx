import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LEAF_CORNERS } from '@/constants/layout';
import { Button, type ButtonProps } from '../primitives/Button';
import { Icon, type IconGlyph } from '../primitives/Icon';
import { Spinner } from '../primitives/Spinner';
import { Text } from '../primitives/Text';

const SCROLL_CONTENT_STYLE = { flexGrow: 1 };

interface StatusViewProps {
  icon: IconGlyph;
  title: string;
  description?: string;
  /** The next step. */
  action?: ButtonProps;
}

/** An empty, offline or error state. It scrolls when large text or the keyboard leaves too little room. */
export function StatusView({ icon, title, description, action }: StatusViewProps): ReactNode {
  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SCROLL_CONTENT_STYLE}
    >
      <View style={styles.container}>
        <View style={styles.iconFrame}>
          <Icon glyph={icon} size={30} color="accentText" />
        </View>
        <Text variant="title" isCentered style={styles.text}>
          {title}
        </Text>
        {description !== undefined && (
          <Text color="secondaryText" isCentered style={styles.text}>
            {description}
          </Text>
        )}
        {action && <Button {...action} style={styles.action} />}
      </View>
    </ScrollView>
  );
}

export function LoadingView(): ReactNode {
  return (
    <View style={styles.container}>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 32 },
  iconFrame: {
    ...LEAF_CORNERS,
    padding: 18,
    marginBottom: 8,
    borderWidth: 1,
    borderColor: theme.colors.accentText,
  },
  text: { maxWidth: 340, width: '100%' },
  action: { marginTop: 12 },
}));
