import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto. This provides the one function of it that the client uses.
globalThis.crypto ??= { getRandomValues } as Crypto;
