import times from 'lodash/times';
import {MAX_CUSTOM_CARD_COUNT, MAX_ROSTER_COUNT} from 'server/domain/limits';
import {buildCustomCard} from 'test/builders/customCard';
import {buildRosterContent, buildRosterTables} from 'test/builders/roster';
import {buildSharedRoster} from 'test/builders/sharing';
import {createTestStore} from 'test/createTestStore';
import {selectCustomCards, selectRosters} from '../recordSelectors';
import {selectResolvedRoster} from '../rosterSelectors';
import {saveRosterCopy} from '../saveRosterCopy';

const SHARED_ROSTER = buildSharedRoster({customCards: [buildCustomCard()]});

describe('saveRosterCopy', () => {
    it('saves a private roster that is valid with the copied custom card', async () => {
        const {store} = await createTestStore({tables: buildRosterTables(), account: {}});

        const {content, visibility} = await store.dispatch(saveRosterCopy(SHARED_ROSTER));

        expect(visibility).toBe('private');
        expect(selectResolvedRoster(store.getState(), content).status).toBe('valid');
    });

    it('saves no custom card at the roster limit', async () => {
        const rosters = times(MAX_ROSTER_COUNT, (index) => ({id: `roster-${index}`, content: buildRosterContent()}));
        const {store} = await createTestStore({account: {rosters}});

        await expect(store.dispatch(saveRosterCopy(SHARED_ROSTER))).rejects.toMatchObject({limit: MAX_ROSTER_COUNT});

        expect(selectCustomCards(store.getState())).toEqual([]);
    });

    it('saves no roster at the custom card limit', async () => {
        const customCards = times(MAX_CUSTOM_CARD_COUNT, (index) => buildCustomCard({name: `Card ${index}`}));
        const {store} = await createTestStore({account: {customCards}});

        await expect(store.dispatch(saveRosterCopy(SHARED_ROSTER))).rejects.toMatchObject({limit: MAX_CUSTOM_CARD_COUNT});

        expect(selectRosters(store.getState())).toEqual([]);
    });
});
