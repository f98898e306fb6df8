import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import noop from 'lodash/noop';
import {Appearance, Dimensions, TextInput} from 'react-native';

// react-native-web lacks this method, and the preview has no system controls for it to recolor.
Appearance.setColorScheme = noop;

// BottomSheetTextInput calls this method, which react-native-web has under its older name.
TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();

// react-native-web takes the window's size from the visual viewport. In a desktop window the page is a phone-sized frame inside it.
Object.defineProperties(window.visualViewport, {
    width: {get: () => document.documentElement.offsetWidth},
    height: {get: () => document.documentElement.offsetHeight},
});

// react-native-web reports a font scale of 1. The browser's default font size stands in for the phone's text size setting.
const getDimensions = Dimensions.get;
const addDimensionsListener = Dimensions.addEventListener;
const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
const applyFontScale = memoize((dimensions) => ({...dimensions, fontScale}));
Dimensions.get = (name) => applyFontScale(getDimensions(name));
Dimensions.addEventListener = (type, listener) => addDimensionsListener(type, (sizes) => listener(mapValues(sizes, applyFontScale)));

// A phone cancels a press once a gesture takes over. A browser still clicks the element on which the drag started.
const MAX_CLICK_DISTANCE = 16;
let pointerDownEvent = null;
document.addEventListener('pointerdown', (event) => (pointerDownEvent = event), {capture: true});
document.addEventListener('click', suppressClickAfterDrag, {capture: true});

function suppressClickAfterDrag(event) {
    const isPointerClick = event.detail > 0 && pointerDownEvent !== null;
    if (isPointerClick && Math.hypot(event.clientX - pointerDownEvent.clientX, event.clientY - pointerDownEvent.clientY) > MAX_CLICK_DISTANCE) {
        event.stopPropagation();
    }
}
