import './timer-cleanup';
import { afterEach, expect, jest } from '@jest/globals';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { ExpoRoot, router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';
import { isAppFocused$ } from '@/state/app-focus';
import { ServicesContext, type AppServices } from '@/state/services';
import { signOutOffline } from '@/state/session/account-lifecycle';
import { getClient } from '@/state/session/session-state';
import { startSession } from '@/state/session/startup';
import { signInWithTestLogin, type TestIdentity } from '../../dev/node-client/open-node-client';
import { createFakeCallServices } from '../support/fake-call-services';
import { createDeviceFactory, createTestIdentity } from '../support/test-device';

const ROUTE_DIRECTORY = 'src/app';
const SCREEN_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };

export const PRESS_EVENT = { nativeEvent: { pageX: 10, pageY: 10 } };

const server = JSON.parse(process.env.TEST_SERVER_ADDRESS);
let deviceFactory = createDeviceFactory(server);

configure({ asyncUtilTimeout: 30_000 });

// Compiling the routes and screens inside a test would count against its timeout.
export const routeContext = getMockContext(ROUTE_DIRECTORY);
for (const routeFile of routeContext.keys()) routeContext(routeFile);
jest.requireActual('@/screens/root/signed-in-screens');

const consoleProblems = [];
for (const level of ['error', 'warn'] as const)
  jest.spyOn(console, level).mockImplementation((...values) => void consoleProblems.push(values));

afterEach(async () => {
  await act(signOutOffline);
  const reportedErrors = await deviceFactory.closeDevices();
  deviceFactory = createDeviceFactory(server);
  expect([...reportedErrors, ...consoleProblems.splice(0)]).toEqual([]);
});

/** The real client in Node, as the other party. */
export function createDevice(owner: string | { identity: TestIdentity }) {
  return deviceFactory.createDevice(owner);
}

/** Renders the whole app, signed out. Either sign-in button signs in as `identity`. */
export async function renderApp(identity: TestIdentity, serviceOverrides: Partial<AppServices> = {}) {
  const services = {
    serverUrl: server.url,
    signIn: { prepareSignIn: async () => async () => ({ identityToken: identity.handle }) },
    calls: createFakeCallServices(),
    pushGateway: null,
    ...serviceOverrides,
  };
  isAppFocused$.set(true);
  await startSession(services);
  // Not renderRouter: it installs fake timers, which would stall the sockets.
  render(
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} location="/" />
    </ServicesContext>,
  );
  // Updates arrive from real sockets, so they cannot all be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

function expectTouchable(element) {
  for (let node = element; node; node = node.parent)
    expect(node.props.pointerEvents ?? StyleSheet.flatten(node.props.style)?.pointerEvents).not.toBe('none');
}

/** Waits until the control is enabled and accepts touches. */
export function findControl(name: string | RegExp, role = 'button') {
  return waitFor(() => {
    const control = screen.getByRole(role, { name, disabled: false });
    expectTouchable(control);
    return control;
  });
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await findControl(name, role), PRESS_EVENT);
}

/** Renders the app on Chats, signed in to a new account. */
export async function renderSignedInApp(displayName = 'Alice', serviceOverrides: Partial<AppServices> = {}) {
  const identity = createTestIdentity(displayName);
  const { userId } = await signInWithTestLogin(server.url, identity);
  await renderApp(identity, serviceOverrides);
  await pressControl('Continue with Apple');
  await screen.findByLabelText('Search chats');
  await waitFor(() => expect(getClient().socket.isOnline).toBe(true));
  return { identity, userId, client: getClient() };
}

export function navigateTo(href: string) {
  act(() => router.push(href));
}

/** Lists draw no rows until they have a size, so this gives them one while it waits. */
export function findListText(text: string | RegExp) {
  return waitFor(() => {
    for (const scrollView of screen.UNSAFE_queryAllByType(ScrollView))
      fireEvent(scrollView, 'layout', { nativeEvent: { layout: SCREEN_LAYOUT } });
    return screen.getByText(text);
  });
}

/** Waits until the row accepts touches, which it does not while its list is being positioned. */
export async function pressListText(text: string | RegExp) {
  await waitFor(async () => {
    await findListText(text);
    const element = screen.getByText(text);
    expectTouchable(element);
    fireEvent.press(element, PRESS_EVENT);
  });
}

export { fireEvent, screen, waitFor };
