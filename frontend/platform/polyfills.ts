// Hermes has neither plural rules, which French needs for "0 lot", nor the random source of `uuid`.
import 'intl-pluralrules';
import { getRandomValues } from 'expo-crypto';

if (!globalThis.crypto?.getRandomValues) Object.assign(globalThis, { crypto: { getRandomValues } });
