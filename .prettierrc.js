module.exports = {
    bracketSameLine: true,
    bracketSpacing: false,
    printWidth: 160,
    singleQuote: true,
    tabWidth: 4,
    overrides: [{files: ['*.json', '*.yaml', '*.md'], options: {tabWidth: 2}}],
};
