/** Runs in the page. Returns a line for each visible control that has no role, no label or a target under 44 points. Links inside a sentence are exempt from the size. */
export function findAccessibilityProblems() {
    const MIN_TARGET_SIZE = 44;
    const controls = [...document.querySelectorAll('#root :is([tabindex="0"], button, input, textarea)')].filter(
        (element) => element.checkVisibility({visibilityProperty: true}) && !element.closest('[aria-hidden="true"]'),
    );

    return controls.flatMap((element) => {
        const label = element.ariaLabel ?? element.textContent;
        const isTooSmall = getComputedStyle(element).display !== 'inline' && Math.min(element.offsetWidth, element.offsetHeight) < MIN_TARGET_SIZE;
        return [
            !element.role && !element.matches('input, textarea') && `no role: ${label}`,
            !label && `no label: ${element.outerHTML.slice(0, 120)}`,
            isTooSmall && `${element.offsetWidth} x ${element.offsetHeight} target: ${label}`,
        ].filter(Boolean);
    });
}
