import type { BlobPointer } from '@protocol/blob-pointer';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { createAvatar } from '@/state/attachments/create-attachment';
import { Avatar } from '../people/Avatar';
import { getPressAnchor } from '../popups/menu-trigger';
import { showMenu, type MenuAction } from '../popups/show-menu';
import { Icon } from '../primitives/Icon';
import { Spinner } from '../primitives/Spinner';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { pickFiles, type Picker } from './pick-files';

const AVATAR_SIZE = 96;

interface AvatarPickerProps {
  id: string;
  name: string;
  shape: 'circle' | 'leaf';
  value: BlobPointer | null;
  /** The blob is local; the form uploads it when it saves. */
  onChange(avatar: BlobPointer | null): void;
}

export function AvatarPicker({ value, onChange, ...avatarProps }: AvatarPickerProps): ReactNode {
  const [isPreparing, setIsPreparing] = useState(false);
  const label = value ? 'Change photo' : 'Add photo';

  async function pickAvatar(picker: Picker): Promise<void> {
    const [file] = await pickFiles(picker, 1, { allowsVideo: false });
    if (!file) return;
    setIsPreparing(true);
    onChange(await createAvatar(file).finally(() => setIsPreparing(false)));
  }

  const actions: MenuAction[] = [
    { label: 'Choose photo', icon: ImageIcon, onSelect: () => pickAvatar('library') },
    { label: 'Camera', icon: Camera, onSelect: () => pickAvatar('camera') },
    ...(value
      ? [{ label: 'Remove photo', icon: Trash, isDestructive: true, onSelect: () => onChange(null) }]
      : []),
  ];
  return (
    <Touchable
      feedback="fade"
      disabled={isPreparing}
      onPress={(event) => showMenu({ label, anchor: getPressAnchor(event), actions })}
      style={styles.button}
    >
      <View>
        <Avatar {...avatarProps} image={value} size={AVATAR_SIZE} />
        <View style={styles.badge}>
          {isPreparing ? <Spinner color="onAccent" /> : <Icon glyph={Camera} size={18} color="onAccent" />}
        </View>
      </View>
      <Text variant="smallStrong" color="accentText">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: { alignSelf: 'center', alignItems: 'center', gap: 8, padding: 4, borderRadius: SIZES.popupRadius },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 19,
    borderWidth: 3,
    borderColor: theme.colors.page,
    backgroundColor: theme.colors.accent,
  },
}));
