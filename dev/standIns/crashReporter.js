import noop from 'lodash/noop';

export const crashReporter = {reportError: (error) => console.error(error), setUserId: noop};
