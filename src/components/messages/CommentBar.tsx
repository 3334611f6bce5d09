import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { MAX_COMPACT_SCALE } from '@/constants/typography';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { TextScaleLimit } from '../primitives/TextScaleLimit';
import { MessageInput } from './MessageInput';

interface CommentBarProps extends ComponentProps<typeof MessageInput> {
  canSubmit: boolean;
  error: string | null;
  /** Shown above the field. */
  header?: ReactNode;
}

/** A text field and its Send button, at the bottom of a screen or a panel. */
export function CommentBar({ canSubmit, error, header, ...inputProps }: CommentBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <TextScaleLimit value={MAX_COMPACT_SCALE}>
        {error !== null && (
          <Text role="alert" variant="small" color="danger">
            {error}
          </Text>
        )}
        {header}
      </TextScaleLimit>
      <View style={styles.row}>
        <MessageInput {...inputProps} />
        <IconButton
          label="Send"
          icon={SendHorizontal}
          isFilled
          disabled={!canSubmit}
          onPress={() => inputProps.onSubmit()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    gap: 8,
    paddingHorizontal: SIZES.conversationGutter,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: theme.colors.hairline,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
}));
