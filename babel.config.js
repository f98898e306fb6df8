module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        ['module-resolver', {alias: {app: './src/app', core: './src/core', infra: './src/infra', server: './server', test: './test'}}],
        ['transform-inline-environment-variables', {include: ['ROLLCALL_API_HOST']}],
        '@babel/plugin-transform-export-namespace-from',
        'react-native-worklets/plugin',
    ],
};
