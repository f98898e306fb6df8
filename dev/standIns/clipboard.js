export const clipboard = {
    getText: () => navigator.clipboard.readText(),
    setText: (text) => navigator.clipboard.writeText(text),
};
