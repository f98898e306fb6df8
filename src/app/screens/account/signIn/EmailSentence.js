import {Trans} from 'react-i18next';
import {Span} from 'app/components/Span';

/** A translated sentence whose `<email/>` tag shows the address in bold. The address is a child, so it is never parsed as markup. */
export function EmailSentence({messageKey, email}) {
    const address = (
        <Span font="bold" color="text">
            {email}
        </Span>
    );
    return <Trans ns="account" i18nKey={messageKey} components={{email: address}} />;
}
