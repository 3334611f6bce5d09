import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { updateLinkPreviewPreferences } from '@/state/links/link-preview-preferences';
import { CheckIndicator } from '../forms/CheckIndicator';
import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

/** The controls with which a browser user agrees to the relay, for one link or for all. */
export function RelayOffer({ onAccept }: { onAccept(): void }): ReactNode {
  const [isRemembered, setIsRemembered] = useState(false);

  function acceptOffer(): void {
    if (isRemembered) updateLinkPreviewPreferences({ isRelayAllowed: true });
    onAccept();
  }

  return (
    <View style={styles.controls}>
      <Touchable
        role="checkbox"
        aria-checked={isRemembered}
        feedback="fade"
        onPress={() => setIsRemembered(!isRemembered)}
        style={styles.checkbox}
      >
        <CheckIndicator isChecked={isRemembered} />
        <Text variant="small">Always</Text>
      </Touchable>
      <Button label="Load preview" variant="leaf" onPress={acceptOffer} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: 10,
    paddingBottom: 8,
  },
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZES.touchTarget,
    paddingRight: 8,
  },
});
