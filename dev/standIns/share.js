/** Desktop Chromium has no share sheet, so a dialog in the preview's page shows what a phone would hand to it. */
export const share = {
    shareText({message}) {
        const dialog = document.getElementById('share-sheet');
        dialog.querySelector('pre').textContent = message;
        dialog.showModal();
        return new Promise((resolve) => dialog.addEventListener('close', () => resolve(), {once: true}));
    },
};
