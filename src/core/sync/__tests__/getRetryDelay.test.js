import {getRetryDelay} from '../getRetryDelay';

describe('getRetryDelay', () => {
    afterEach(() => jest.restoreAllMocks());

    it('doubles with each failure, up to five minutes', () => {
        jest.spyOn(Math, 'random').mockReturnValue(0);

        expect([1, 2, 3, 2000].map(getRetryDelay)).toEqual([2000, 4000, 8000, 300000]);
    });

    it('subtracts a random part of the delay', () => {
        jest.spyOn(Math, 'random').mockReturnValue(0.5);

        expect(getRetryDelay(1)).toBe(1500);
    });
});
