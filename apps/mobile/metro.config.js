const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: "./src/global.css",
  // NativeWind's default is 14 on a device; the theme's spacing assumes 16.
  inlineRem: 16,
});
