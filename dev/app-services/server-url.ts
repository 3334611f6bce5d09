import Constants from 'expo-constants';
import { DEV_SERVER_PORT } from '../ports';

/** A phone's dev build reaches the server on the host that serves its bundle. */
export function getDevServerUrl(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}
