import {ROSTER} from '../../src/sync/recordTypes.js';
import {getRecords} from './recordRepository.js';

export function createInMemoryReportRepository(accountsById) {
    return {
        async saveReport({slug, reason, reportedAt}) {
            for (const {data} of accountsById.values()) {
                const roster = getRecords(data, ROSTER).find(({shareSlug}) => shareSlug === slug);
                if (roster) {
                    data.reports.push({rosterId: roster.id, reason, reportedAt});
                    return true;
                }
            }
            return false;
        },
    };
}
