import {setTimeout as delay} from 'node:timers/promises';
import express from 'express';
import {ApiError, createUnauthorizedError} from '../src/ApiError.js';

const NO_FAULTS = {delayMs: 0, isFailing: false, isUnauthorized: false};

function assertFaults(faults) {
    for (const [name, value] of Object.entries(faults)) {
        if (typeof value !== typeof NO_FAULTS[name]) {
            throw new ApiError(400, 'invalid_request', `expected fields like ${JSON.stringify(NO_FAULTS)}, received ${name}: ${JSON.stringify(value)}`);
        }
    }
}

/** `router` serves `GET` and `PUT /dev/faults`, and applies the faults to every other request. */
export function createFaultSwitches() {
    let faults = NO_FAULTS;

    /** Switches off every fault that `newFaults` omits. */
    function setFaults(newFaults = {}) {
        assertFaults(newFaults);
        faults = {...NO_FAULTS, ...newFaults};
    }

    const router = express.Router();

    router.get('/dev/faults', (_request, response) => {
        response.json(faults);
    });

    router.put('/dev/faults', express.json({type: '*/*'}), (request, response) => {
        setFaults(request.body);
        response.json(faults);
    });

    router.use(async (request, _response, next) => {
        const {delayMs, isFailing, isUnauthorized} = faults;
        if (delayMs > 0) {
            await delay(delayMs, undefined, {ref: false});
        }
        if (isFailing) {
            throw new ApiError(503, 'service_unavailable', 'the isFailing fault is on');
        }
        if (isUnauthorized && (request.get('Authorization') || request.path === '/auth/refresh')) {
            throw createUnauthorizedError('the isUnauthorized fault is on');
        }
        next();
    });

    return {router, setFaults};
}
