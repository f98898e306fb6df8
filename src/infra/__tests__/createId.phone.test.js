import {createId} from '../createId';

// Without this flag of React Native's runtime, the polyfill assumes a Chrome debugger and uses Math.random.
global.RN$Bridgeless = true;

describe('createId', () => {
    it('returns a version 4 UUID on a runtime without Web Crypto', () => {
        expect(createId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
    });

    it('returns a different id on each call', () => {
        expect(createId()).not.toBe(createId());
    });
});
