import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import {Dimensions, TextInput} from 'react-native';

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
