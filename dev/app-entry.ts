import '@expo/metro-runtime';
import { startApp } from '../src/start-app';
import { getDevServerUrl } from './app-services/server-url';
import { testLoginSignIn } from './app-services/test-login';

startApp({ serverUrl: getDevServerUrl(), signIn: testLoginSignIn });
