import { createMMKV } from 'react-native-mmkv';

/** Sealed values of the signed-in account. Wiped at sign-out. */
export const accountStorage = createMMKV({ id: 'account' });

/** Settings that are not secret and are needed before sign-in, such as the theme. */
export const deviceStorage = createMMKV({ id: 'device' });
