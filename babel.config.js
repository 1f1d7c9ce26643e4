module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      // Imports are rooted at src/, in the app's own code only.
      test: filename => filename !== undefined && !filename.includes('node_modules'),
      plugins: [['module-resolver', {root: [`${__dirname}/src`], extensions: ['.ts', '.tsx']}]],
    },
  ],
};
