import { createCallServices } from './adapters/calls/call-services';
import { enableOfflineCache } from './adapters/offline-cache/enable-offline-cache';
import { getServerUrl } from './adapters/server-url';
import { providerSignIn } from './adapters/sign-in/provider-sign-in';
import { startApp } from './src/start-app';

startApp({
  serverUrl: getServerUrl(),
  signIn: providerSignIn,
  calls: createCallServices(),
  pushGateway: null,
});
enableOfflineCache();
