module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@': './src' }, cwd: 'packagejson' }],
    // The worklets plugin must be listed last.
    'react-native-worklets/plugin',
  ],
}
