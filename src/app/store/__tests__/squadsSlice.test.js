import times from 'lodash/times';
import {signedOut} from '../sessionSlice';
import {MAX_SQUAD_SELECTION_COUNT, setSquadSelection, squadsReducer} from '../squadsSlice';

const buildAction = (rosterKey) => setSquadSelection({rosterKey, threatLimit: 17, entryKeys: []});
const getRosterKeys = (actions) => actions.reduce(squadsReducer, undefined).selections.map(({rosterKey}) => rosterKey);

describe('squadsReducer', () => {
    it('keeps one selection for each roster', () => {
        expect(getRosterKeys(['first', 'second', 'first'].map(buildAction))).toEqual(['first', 'second']);
    });

    it('drops the oldest selection past the limit', () => {
        const rosterKeys = times(MAX_SQUAD_SELECTION_COUNT + 1, String);

        expect(getRosterKeys(rosterKeys.map(buildAction))).toEqual(rosterKeys.slice(1).reverse());
    });

    it('drops every selection on sign-out', () => {
        expect(getRosterKeys([buildAction('first'), signedOut()])).toEqual([]);
    });
});
