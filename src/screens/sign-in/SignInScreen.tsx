import type { IdentityProvider } from '@protocol/auth';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { usePageTitle } from '@/components/layout/use-page-title';
import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { AppleMark, GoogleMark } from './ProviderMarks';
import { useSignIn } from './use-sign-in';

const PROVIDERS: { provider: IdentityProvider; label: string; mark: ReactNode }[] = [
  { provider: 'apple', label: 'Continue with Apple', mark: <AppleMark /> },
  { provider: 'google', label: 'Continue with Google', mark: <GoogleMark /> },
];
const SCROLL_CONTENT_STYLE = { flexGrow: 1 };

export function SignInScreen(): ReactNode {
  usePageTitle('Sign in');
  const { signIn, isBusy, errorMessage } = useSignIn();
  return (
    <ScrollView role="main" bounces={false} contentContainerStyle={SCROLL_CONTENT_STYLE}>
      <View style={styles.page}>
        <View style={styles.poster}>
          <Text headingLevel={1} variant="poster" color="accentText">
            Fernline
          </Text>
          <Text variant="wordmark" style={styles.tagline}>
            {'Your\npeople,\non a\nprivate\nline'}
          </Text>
        </View>
        <View style={styles.panel}>
          {errorMessage !== null && (
            <Text role="alert" variant="bodyStrong" color="onAccent" isCentered>
              {errorMessage}
            </Text>
          )}
          {PROVIDERS.map(({ provider, label, mark }) => (
            <Touchable
              key={provider}
              feedback="fade"
              disabled={isBusy}
              onPress={() => signIn(provider)}
              style={styles.providerButton}
            >
              <View aria-hidden>{mark}</View>
              <Text variant="bodyStrong" color="black" style={styles.wrappingText}>
                {label}
              </Text>
            </Touchable>
          ))}
          <View style={styles.encryptionNote}>
            <Icon glyph={Lock} size={15} color="onAccent" />
            <Text variant="caption" color="onAccent" style={styles.wrappingText}>
              Messages and calls are end-to-end encrypted
            </Text>
          </View>
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  page: {
    flexGrow: 1,
    flexDirection: { compact: 'column', sidebar: 'row' },
    alignItems: { compact: 'stretch', sidebar: 'center' },
    justifyContent: { compact: 'space-between', sidebar: 'space-evenly' },
    paddingTop: runtime.insets.top,
  },
  poster: { gap: 16, paddingHorizontal: 24, paddingVertical: 36 },
  tagline: {
    fontSize: { compact: 50, sidebar: 76 },
    lineHeight: { compact: 54, sidebar: 80 },
    textTransform: 'uppercase',
  },
  panel: {
    width: { compact: '100%', sidebar: 400 },
    gap: 14,
    paddingHorizontal: 24,
    paddingTop: { compact: 32, sidebar: 56 },
    paddingBottom: { compact: 36 + runtime.insets.bottom, sidebar: 48 },
    borderTopLeftRadius: { compact: 20, sidebar: 40 },
    borderTopRightRadius: { compact: 30, sidebar: 60 },
    borderBottomRightRadius: { compact: 0, sidebar: 20 },
    borderBottomLeftRadius: { compact: 0, sidebar: 40 },
    backgroundColor: theme.colors.accent,
  },
  providerButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    minHeight: 54,
    paddingHorizontal: 20,
    paddingVertical: 4,
    borderRadius: 27,
    backgroundColor: theme.colors.white,
  },
  encryptionNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  wrappingText: { flexShrink: 1 },
}));
