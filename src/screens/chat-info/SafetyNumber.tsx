import type { DirectConversation } from '@protocol/conversations';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SectionHeading, SectionNote } from '@/components/layout/SectionHeading';
import { Text } from '@/components/primitives/Text';
import { LEAF_CORNERS, SIZES } from '@/constants/layout';
import { loadSafetyNumber } from '@/lib/conversations/rosters';
import { getClient } from '@/state/session/session-state';

export function SafetyNumber({
  conversation: { id, rosterVersion, peer },
}: {
  conversation: DirectConversation;
}): ReactNode {
  const [safetyNumber, setSafetyNumber] = useState<string | null>(null);
  useEffect(() => {
    const client = getClient();
    client.runInBackground(loadSafetyNumber(client, id).then(setSafetyNumber));
  }, [id, rosterVersion]);

  return (
    <>
      <SectionHeading>Safety number</SectionHeading>
      {safetyNumber !== null && <SafetyNumberGrid safetyNumber={safetyNumber} />}
      <SectionNote>
        {`Compare this with the number that ${peer.displayName} sees. If they match, nobody else can read this chat. It changes when either of you adds or removes a device.`}
      </SectionNote>
    </>
  );
}

export function SafetyNumberGrid({ safetyNumber }: { safetyNumber: string }): ReactNode {
  return (
    <View role="group" aria-label="Safety number" style={styles.grid}>
      {safetyNumber.split(' ').map((digits, index) => (
        <Text key={index} isCentered maxFontSizeMultiplier={1.2} style={styles.digits}>
          {digits}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: {
    ...LEAF_CORNERS,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 8,
    marginHorizontal: SIZES.gutter,
    marginVertical: 8,
    paddingHorizontal: 8,
    paddingVertical: 16,
    backgroundColor: theme.colors.highlight,
  },
  digits: { width: '25%', letterSpacing: 1 },
}));
