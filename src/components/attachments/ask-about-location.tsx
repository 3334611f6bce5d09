import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { LocationChoice, LocationQuestion } from '@/state/attachments/location-review';
import { showPopup } from '@/state/popups';
import { Dialog } from '../popups/Dialog';
import { Button } from '../primitives/Button';

export function askAboutLocation({ fileNames, isRemovable }: LocationQuestion): Promise<LocationChoice> {
  const isSingleFile = fileNames.length === 1;
  const subject = isSingleFile ? `“${fileNames[0]}”` : `${fileNames.length} of these files`;
  const origin = isSingleFile ? 'where it was taken' : 'where they were taken';
  const title = isRemovable ? 'Remove the location?' : "Location can't be checked";
  const message = isRemovable
    ? `Anyone who gets ${subject} can see ${origin}. Removing that also removes the camera details. The quality stays the same.`
    : `Fernline can't look inside ${subject}, so whoever you send to might see ${origin}.`;

  return showPopup<NonNullable<LocationChoice>>(title, (close) => (
    <Dialog title={title} message={message} onDismiss={() => close(null)}>
      {isRemovable && (
        <Button label="Remove location" icon={MapPinOff} onPress={() => close('removeLocation')} />
      )}
      <Button label="Send unchanged" variant="leaf" onPress={() => close('sendUnchanged')} />
    </Dialog>
  ));
}
