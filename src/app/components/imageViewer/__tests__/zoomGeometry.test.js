import {clampToViewport, fitImageSize, IDENTITY_TRANSFORM, zoomAroundPoint} from '../zoomGeometry';

const viewportSize = {width: 400, height: 800};

describe('fitImageSize', () => {
    it('fits a wide image to the width', () => {
        expect(fitImageSize({width: 2000, height: 1000}, viewportSize)).toEqual({width: 400, height: 200});
    });

    it('fits a tall image to the height', () => {
        expect(fitImageSize({width: 100, height: 400}, viewportSize)).toEqual({width: 200, height: 800});
    });
});

describe('zoomAroundPoint', () => {
    it('keeps the touched part of the image under the finger', () => {
        expect(zoomAroundPoint(IDENTITY_TRANSFORM, 3, {x: 300, y: 400}, viewportSize)).toEqual({scale: 3, x: -200, y: 0});
    });

    it.each([
        [0.2, 1],
        [40, 5],
    ])('limits the scale %p to %p', (requestedScale, expectedScale) => {
        expect(zoomAroundPoint(IDENTITY_TRANSFORM, requestedScale, {x: 0, y: 0}, viewportSize).scale).toBe(expectedScale);
    });
});

describe('clampToViewport', () => {
    it('stops at the edge of the image and centers the axis that fits', () => {
        expect(clampToViewport({scale: 1.5, x: 900, y: 900}, {width: 400, height: 400}, viewportSize)).toEqual({scale: 1.5, x: 100, y: 0});
    });
});
