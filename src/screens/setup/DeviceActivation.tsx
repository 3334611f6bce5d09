import { DEVICE_ERRORS, deviceLimitDetailsSchema, type LinkedDevice } from '@protocol/devices';
import { matchesError } from '@protocol/errors';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { ErrorView } from '@/components/layout/QueryView';
import { SectionNote } from '@/components/layout/SectionHeading';
import { LoadingView } from '@/components/layout/StatusView';
import { confirmDeviceRemoval, DeviceRow } from '@/components/people/DeviceRow';
import { activateDevice } from '@/state/session/account-lifecycle';

/** Links a further device of an existing account. At the device limit, it asks which one to remove. */
export function DeviceActivation(): ReactNode {
  const { mutate: activate, error } = useMutation({
    mutationFn: (replacedDeviceId?: string) => activateDevice(replacedDeviceId),
  });
  useEffect(() => activate(undefined), [activate]);

  async function replaceDevice(device: LinkedDevice): Promise<void> {
    if (await confirmDeviceRemoval(device)) activate(device.id);
  }

  if (!error) return <LoadingView />;
  if (!matchesError(error, DEVICE_ERRORS.deviceLimitReached))
    return <ErrorView error={error} onRetry={() => activate(undefined)} />;
  return (
    <>
      <SectionNote>{error.message}</SectionNote>
      {deviceLimitDetailsSchema.parse(error.details).devices.map((device) => (
        <DeviceRow key={device.id} device={device} onRemove={() => replaceDevice(device)} />
      ))}
    </>
  );
}
