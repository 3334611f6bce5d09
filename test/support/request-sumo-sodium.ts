import { createRequire } from 'node:module';

// Argon2id is only in libsodium's sumo build, which must be requested in the same tick as the import.
// Vitest loads each import asynchronously, so the call in src/lib/e2ee/sodium.ts would come too late.
createRequire(import.meta.url)('react-native-libsodium').loadSumoVersion();
