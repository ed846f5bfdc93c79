// For Jest. Metro uses Expo's defaults.
module.exports = { presets: ['babel-preset-expo'] };
