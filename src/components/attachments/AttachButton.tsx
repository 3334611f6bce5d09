import Camera from 'lucide-react-native/icons/camera';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { getPressAnchor } from '../popups/menu-trigger';
import { showMenu } from '../popups/show-menu';
import { IconButton } from '../primitives/IconButton';
import { attachFiles } from './attach-files';
import { pickFiles, type Picker } from './pick-files';

export function AttachButton({ conversationId }: { conversationId: string }): ReactNode {
  function attachFromPicker(picker: Picker): Promise<void> {
    const mode = picker === 'files' ? 'file' : 'media';
    return attachFiles(conversationId, mode, (maxCount) => pickFiles(picker, maxCount));
  }

  const actions = [
    { label: 'Photo or video', icon: ImageIcon, onSelect: () => attachFromPicker('library') },
    { label: 'Camera', icon: Camera, onSelect: () => attachFromPicker('camera') },
    { label: 'File', icon: FileText, onSelect: () => attachFromPicker('files') },
  ];
  return (
    <IconButton
      label="Attach"
      icon={CirclePlus}
      color="accentText"
      onPress={(event) => showMenu({ label: 'Attach', anchor: getPressAnchor(event), actions })}
    />
  );
}
