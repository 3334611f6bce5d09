import '@expo/metro-runtime';
import { createCallServices } from '../adapters/calls/call-services';
import { startApp } from '../src/start-app';
import { getClient } from '../src/state/session/session-state';
import { createLocalPushGateway } from './app-services/local-push-gateway';
import { getDevServerUrl } from './app-services/server-url';
import { testLoginSignIn } from './app-services/test-login';

startApp({
  serverUrl: getDevServerUrl(),
  signIn: testLoginSignIn,
  calls: createCallServices(),
  pushGateway: createLocalPushGateway(() => getClient().socket),
});
