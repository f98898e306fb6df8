import {createContext, useContext} from 'react';

/**
 * Everything that the app needs from the device and the server. Each entry point builds one of these and passes it to App.
 *
 * @typedef {object} Services
 * @property {ReturnType<import('infra/api/createApiClient').createApiClient>} api
 * @property {{subscribe: (listener: (isActive: boolean) => void) => Function}} appLifecycle Reports moves to the foreground and background.
 * @property {string} appVersion
 * @property {{getText: () => Promise<string>, setText: (text: string) => Promise<void>}} clipboard
 * @property {{reportError: (error: Error) => void, setUserId: (userId: ?string) => void}} crashReporter
 * @property {() => string} createId Returns a random UUID.
 * @property {{Image: Function, prefetchImages: (urls: string[]) => void}} images An image component on a disk cache, and the way to fill that cache.
 * @property {{subscribe: (listener: (url: string) => void) => Function}} incomingLinks Reports the link that launched the app once, then each later one.
 * @property {{activate: () => void, deactivate: () => void}} keepAwake
 * @property {{subscribe: (listener: (isOnline: boolean) => void) => Function}} network Reports the current state, then each change.
 * @property {typeof import('infra/secureStore').secureStore} secureStore
 * @property {{shareText: (content: {title: string, message: string}) => Promise<void>}} share Resolves when the share sheet closes, shared or not.
 * @property {ReturnType<import('infra/storage/createChunkedStorage').createChunkedStorage>} storage
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
    return useContext(ServicesContext);
}
