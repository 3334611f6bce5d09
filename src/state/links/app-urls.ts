import { createURL } from 'expo-linking';
import { getClient } from '../session/session-state';

/** The server's URL and the app's own, which differ when the web app is hosted apart from the API. */
export function listAppUrls(): string[] {
  return [getClient().rest.serverUrl, createURL('/')];
}
