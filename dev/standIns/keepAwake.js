/** Shows the state as an attribute of the page, where a developer or a test can read it. */
export const keepAwake = {
    activate: () => document.body.setAttribute('data-keep-awake', ''),
    deactivate: () => document.body.removeAttribute('data-keep-awake'),
};
