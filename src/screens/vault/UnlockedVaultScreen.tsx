import { useValue } from '@legendapp/state/react';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import Plus from 'lucide-react-native/icons/plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useEffect, useState, type ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { pickFiles, type Picker } from '@/components/attachments/pick-files';
import { ProgressRow } from '@/components/layout/ProgressRow';
import { Screen } from '@/components/layout/Screen';
import { StatusView } from '@/components/layout/StatusView';
import { getPressAnchor } from '@/components/popups/menu-trigger';
import { showMenu } from '@/components/popups/show-menu';
import { Button } from '@/components/primitives/Button';
import { IconButton } from '@/components/primitives/IconButton';
import { hideFromAppSwitcher } from '@/platform/app-switcher';
import { dismissAllPopups } from '@/state/popups';
import { createEmptyNote, importFiles, type VaultImportMode } from '@/state/vault/vault-actions';
import { lockVault, vaultItems$ } from '@/state/vault/vault-state';
import { BiometricsRow } from './BiometricsRow';
import { editNote } from './NoteDialog';
import { VaultItemList } from './VaultItemList';

const ADD_LABEL = 'Add to vault';

export function UnlockedVaultScreen(): ReactNode {
  const items = useValue(vaultItems$) ?? [];
  const [importedFraction, setImportedFraction] = useState<number | null>(null);

  // The viewer and the note editor hold vault content, so they close when the vault locks.
  useEffect(() => dismissAllPopups, []);
  // The app switcher's snapshot would outlast the lock.
  useEffect(() => hideFromAppSwitcher(), []);

  async function importFromPicker(picker: Picker, mode: VaultImportMode): Promise<void> {
    await importFiles(await pickFiles(picker), mode, setImportedFraction).finally(() =>
      setImportedFraction(null),
    );
  }

  function showAddMenu(event: GestureResponderEvent): Promise<void> {
    return showMenu({
      label: ADD_LABEL,
      anchor: getPressAnchor(event),
      actions: [
        { label: 'Photo or video', icon: ImageIcon, onSelect: () => importFromPicker('library', 'media') },
        { label: 'File', icon: FileText, onSelect: () => importFromPicker('files', 'unchangedFile') },
        { label: 'Note', icon: StickyNote, onSelect: () => editNote(createEmptyNote()) },
      ],
    });
  }

  const addButton = {
    label: ADD_LABEL,
    icon: Plus,
    disabled: importedFraction !== null,
    onPress: showAddMenu,
  };
  return (
    <Screen
      title="Vault"
      backHref="/me"
      actions={
        <>
          <Button label="Lock" variant="text" icon={LockKeyhole} onPress={lockVault} />
          {items.length > 0 && <IconButton {...addButton} isFilled />}
        </>
      }
    >
      <BiometricsRow />
      {importedFraction !== null && <ProgressRow label="Adding to vault" fraction={importedFraction} />}
      {items.length > 0 ? (
        <VaultItemList items={items} />
      ) : (
        <StatusView
          icon={LockKeyholeOpen}
          title="Your vault is empty"
          description="Keep photos, videos, notes and files here. They never leave this device."
          action={addButton}
        />
      )}
    </Screen>
  );
}
