import {NativeModules} from 'react-native';
import {createFakeNativeModules} from './createFakeNativeModules';

Object.assign(NativeModules, createFakeNativeModules());

// The Jest preset leaves Node's fetch, URL and AbortController in place. A phone has React Native's.
jest.requireActual('react-native/Libraries/Core/setUpXHR');
// Those globals load lazily. From Node 22, Jest reads them after it has reset the fake native modules, so they must be loaded before that.
Object.values(global);

// Hermes lacks these APIs, and ESLint cannot keep a library from calling them.
delete global.crypto;
delete global.structuredClone;
delete global.Iterator;
delete global.MessageChannel;
delete Array.prototype.toSorted;
delete Intl.PluralRules;
delete Intl.Segmenter;

afterEach(() => jest.clearAllMocks());
