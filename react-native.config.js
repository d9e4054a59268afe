module.exports = {
  dependencies: {
    // Its iOS code needs a photo library purpose string, and core Share sends files there.
    'react-native-share': { platforms: { ios: null } },
  },
};
