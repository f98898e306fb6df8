import kebabCase from 'lodash/kebabCase';
import {DEFAULT_CONTENT} from 'core/customCard/formValues';

/** Builds `{id, content}`. The id derives from the name: the default is `custom-tin-jackal`. */
export function buildCustomCard({name = 'Tin Jackal', ...contentOverrides} = {}) {
    return {id: `custom-${kebabCase(name)}`, content: {...DEFAULT_CONTENT, name, ...contentOverrides}};
}
