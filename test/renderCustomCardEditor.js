import {screen} from '@testing-library/react-native';
import {CustomCardEditorScreen} from 'app/screens/customCards/editor/CustomCardEditorScreen';
import {selectCustomCard} from 'app/store/recordSelectors';
import {buildCollectionTables} from './builders/collection';
import {buildCustomCard} from './builders/customCard';
import {createFakeLeaveGuard} from './fakes/createFakeLeaveGuard';
import {renderWithProviders} from './renderWithProviders';

export const CUSTOM_CARD_ID = buildCustomCard().id;

/** Renders the editor of the card `CUSTOM_CARD_ID`, which is new unless `account` holds it. A null `account` is a guest. */
export async function renderCustomCardEditor({account = {}, services, sourceCardId} = {}) {
    const leaveGuard = createFakeLeaveGuard();
    const editor = <CustomCardEditorScreen customCardId={CUSTOM_CARD_ID} sourceCardId={sourceCardId} leaveGuard={leaveGuard} onDeleted={leaveGuard.leave} />;
    const rendered = await renderWithProviders(editor, {tables: buildCollectionTables(), account, services});

    return {
        ...rendered,
        leaveGuard,
        pressButton: (name) => rendered.user.press(screen.getByRole('button', {name})),
        enterText: (label, text) => rendered.user.paste(screen.getByLabelText(label), text),
        getSavedContent: () => selectCustomCard(rendered.store.getState(), CUSTOM_CARD_ID)?.content,
    };
}
