/** Stands in for the result of `useLeaveGuard`. */
export function createFakeLeaveGuard(overrides) {
    return {setIsEnabled: jest.fn(), isLeavePending: false, cancelLeave: jest.fn(), leave: jest.fn(), ...overrides};
}
