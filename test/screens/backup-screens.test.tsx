import { expect, jest, test } from '@jest/globals';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { MeasuredView } from '@/components/layout/MeasuredView';
import { importApprovedHistory, requestHistory } from '@/lib/backup/request-history';
import { createTestAlbum, listAlbumTitles, TEST_PASSPHRASE } from '../support/test-history';
import {
  createDevice,
  fireEvent,
  navigateTo,
  pressControl,
  renderSignedInApp,
  screen,
  waitFor,
} from './phone-app';

const PIN = '428913';

async function renderUnlockedVault() {
  await renderSignedInApp();
  navigateTo('/vault');
  fireEvent.changeText(await screen.findByLabelText('PIN'), PIN);
  await waitFor(() => expect(screen.getByLabelText('Repeat PIN')).toHaveDisplayValue(''));
  fireEvent.changeText(screen.getByLabelText('Repeat PIN'), PIN);
  await screen.findByText('Your vault is empty');
}

async function renderVaultLockedWithBiometrics() {
  await renderUnlockedVault();
  await pressControl('Unlock with biometrics', 'switch');
  await screen.findByRole('switch', { checked: true });
  await pressControl('Lock');
}

test('a note is added to the vault', async () => {
  await renderUnlockedVault();
  await pressControl('Add to vault');
  await pressControl('Note', 'menuitem');
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Locker 12');
  await pressControl('Save');
  const measuredView = await waitFor(() => screen.UNSAFE_getByType(MeasuredView));
  fireEvent(measuredView.children[0], 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  expect(await screen.findByText('Locker 12')).toBeOnTheScreen();
});

test('the unlocked vault is hidden from the app switcher', async () => {
  const hideScreen = Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync;
  jest.mocked(hideScreen).mockClear();
  await renderUnlockedVault();
  await waitFor(() => expect(hideScreen).toHaveBeenCalled());
});

test('biometrics unlock the vault', async () => {
  await renderVaultLockedWithBiometrics();
  await pressControl('Unlock with biometrics');
  expect(await screen.findByText('Your vault is empty')).toBeOnTheScreen();
});

test('changed biometrics leave the vault locked and ask for the PIN', async () => {
  await renderVaultLockedWithBiometrics();
  await SecureStore.deleteItemAsync('biometricSecret');
  await pressControl('Unlock with biometrics');
  expect(await screen.findByText(/biometrics have changed/)).toBeOnTheScreen();
  expect(screen.getByText('Your vault is locked')).toBeOnTheScreen();
});

test('a new album opens', async () => {
  await renderSignedInApp();
  navigateTo('/albums');
  await pressControl('New album');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Alps');
  await pressControl('Create');
  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});

test('a backup shows its time', async () => {
  await renderSignedInApp();
  navigateTo('/settings/backup');
  await pressControl('Back up now');
  fireEvent.changeText(await screen.findByLabelText('Passphrase'), TEST_PASSPHRASE);
  fireEvent.changeText(screen.getByLabelText('Repeat passphrase'), TEST_PASSPHRASE);
  await pressControl('Save');
  expect(await screen.findByText(/^Today at /)).toBeOnTheScreen();
});

test('asking another device for history shows a safety number', async () => {
  await createDevice(await renderSignedInApp());
  navigateTo('/settings/devices');
  await pressControl(/Get history from/);
  expect(await screen.findAllByText(/^\d{5}$/)).toHaveLength(12);
});

test('approving a request gives the other device the albums', async () => {
  const phone = await renderSignedInApp();
  await createTestAlbum(phone, 'Alps');
  const laptop = await createDevice(phone);
  await requestHistory(laptop.client, phone.client.device.id);
  await pressControl('Approve');
  await waitFor(async () => {
    await importApprovedHistory(laptop.client);
    expect(await listAlbumTitles(laptop)).toEqual(['Alps']);
  });
});
