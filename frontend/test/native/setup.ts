/* eslint-disable @typescript-eslint/no-require-imports -- Jest's mock factories cannot use imports */
import { format } from 'node:util';
import 'react-native-gesture-handler/jestSetup';
import { resetLens } from './phone/camera';
import { loadSqlite } from './phone/modules';

jest.mock('expo-sqlite', () => require('./phone/modules').sqlite);
jest.mock('expo-sqlite/kv-store', () => require('./phone/modules').keyValueStore);
jest.mock('expo-secure-store', () => require('./phone/modules').secureStore);
jest.mock('expo-network', () => require('./phone/modules').network);
jest.mock('expo-localization', () => require('./phone/modules').localization);
jest.mock('expo-camera', () => require('./phone/camera').camera);
jest.mock('expo-image-picker', () => require('./phone/camera').imagePicker);
jest.mock('expo-image-manipulator', () => require('./phone/camera').imageManipulator);
jest.mock('expo-haptics', () => require('./phone/camera').haptics);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./phone/views').Modal,
}));
jest.mock('@gorhom/bottom-sheet', () => require('./phone/views').bottomSheet);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  ...require('./phone/views').listLayout,
}));

// Jest has a window of 750 px; the product is a phone.
const size = { width: 390, height: 844, scale: 3, fontScale: 1 };
require('react-native').Dimensions.set({ window: size, screen: size });

const errors: string[] = [];
console.error = (...parts) => {
  // Sync and drafts update screens in their own time, as they do on a phone.
  if (!/not wrapped in act|not configured to support act/.test(String(parts[0])))
    errors.push(format(...parts));
};

beforeAll(loadSqlite);
beforeEach(() => void resetLens());
afterEach(() => expect(errors.splice(0)).toEqual([]));
