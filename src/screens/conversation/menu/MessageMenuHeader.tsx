import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLayoutMode } from '@/components/layout/use-layout-mode';
import { QuoteFrame } from '@/components/messages/QuoteFrame';
import { QuickReactionRow } from '@/components/reactions/QuickReactionRow';
import { SIZES } from '@/constants/layout';
import { describeMessage, getLeadAttachment } from '@/lib/messages/describe-message';

type MessageMenuHeaderProps = ComponentProps<typeof QuickReactionRow> & { canReact: boolean };

export function MessageMenuHeader({ message, canReact, close }: MessageMenuHeaderProps): ReactNode {
  // In one column the menu is a sheet, which can cover its message.
  const { hasSidebar } = useLayoutMode();
  return (
    <>
      {!hasSidebar && (
        <View style={styles.summary}>
          <QuoteFrame snippet={describeMessage(message)} attachment={getLeadAttachment(message)} />
        </View>
      )}
      {canReact && <QuickReactionRow message={message} close={close} />}
    </>
  );
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: SIZES.gutter, paddingVertical: 4 } });
