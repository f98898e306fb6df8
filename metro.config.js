const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** The browser preview's one rule: React Native's renderer is react-native-web. */
function resolveRequest(context, moduleName, platform) {
    if (platform !== 'web') {
        return context.resolveRequest(context, moduleName, platform);
    }
    return context.resolveRequest({...context, preferNativePlatform: false}, moduleName === 'react-native' ? 'react-native-web' : moduleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    resolver: {
        blockList: [/[/\\]server[/\\]node_modules[/\\]/],
        platforms: ['android', 'ios', 'web'],
        resolveRequest,
    },
});
