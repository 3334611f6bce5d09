import { listDevicesEndpoint, removeDeviceEndpoint } from '@protocol/accounts';
import type { LinkedDevice } from '@protocol/devices';
import { LIMITS } from '@protocol/limits';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/layout/QueryView';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { SectionNote } from '@/components/layout/SectionHeading';
import { confirmDeviceRemoval, DeviceRow } from '@/components/people/DeviceRow';
import { invalidateEndpoints, useEndpointQuery } from '@/state/queries/endpoint-queries';
import { callEndpointOrToast } from '@/state/queries/writes';
import { getClient } from '@/state/session/session-state';
import { HistorySection } from './HistorySection';

async function confirmAndRemoveDevice(device: LinkedDevice): Promise<void> {
  if (!(await confirmDeviceRemoval(device))) return;
  await callEndpointOrToast(removeDeviceEndpoint, { deviceId: device.id });
  await invalidateEndpoints(listDevicesEndpoint);
}

function DeviceList({ devices }: { devices: LinkedDevice[] }): ReactNode {
  const ownDeviceId = getClient().device.id;
  const ownDevice = devices.find(({ id }) => id === ownDeviceId);
  const otherDevices = devices.filter(({ id }) => id !== ownDeviceId);
  return (
    <>
      {ownDevice && <DeviceRow device={ownDevice} />}
      {otherDevices.map((device) => (
        <DeviceRow key={device.id} device={device} onRemove={() => confirmAndRemoveDevice(device)} />
      ))}
      <SectionNote>
        {`To add a device, sign in on it. You can have ${LIMITS.devicesPerAccount}, and each one gets your new messages.`}
      </SectionNote>
      {otherDevices.length > 0 && <HistorySection otherDevices={otherDevices} />}
    </>
  );
}

export function DevicesScreen(): ReactNode {
  const devicesQuery = useEndpointQuery(listDevicesEndpoint, {});
  return (
    <ScrollScreen title="Devices" backHref="/me">
      <QueryView query={devicesQuery}>{(devices) => <DeviceList devices={devices} />}</QueryView>
    </ScrollScreen>
  );
}
