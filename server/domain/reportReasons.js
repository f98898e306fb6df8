/** The reasons for reporting a roster, in the order in which the app offers them. */
export const REPORT_REASONS = ['offensive', 'harassment', 'spam', 'other'];
