import {buildCatalog} from 'test/builders/catalog';
import {buildRosterTables} from 'test/builders/roster';
import {groupPickerEntries} from '../groupPickerEntries';

const {entriesByType} = buildCatalog(buildRosterTables());

describe('groupPickerEntries', () => {
    it("orders tactics by the roster's affiliation, then unrestricted, then other affiliations", () => {
        const groups = groupPickerEntries(entriesByType.tactic, 'wildkin', []);

        expect(groups.map(({entries}) => entries.map(({name}) => name))).toEqual([['Call the Hunt'], ['Downlink', 'Kestrel', 'Plan B'], ['Air Cover']]);
    });

    it('returns one group of characters when affiliationId is null', () => {
        expect(groupPickerEntries(entriesByType.character, null, [])).toEqual([{id: 'other', entries: entriesByType.character}]);
    });
});
