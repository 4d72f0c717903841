const { firebaseFiles } = require('./plugins/firebase-files.cjs');

const unlinked = { platforms: { ios: null, android: null } };

// Without its config files, Firebase is left out of the native build.
module.exports = {
  dependencies: firebaseFiles
    ? {}
    : {
        '@react-native-firebase/app': unlinked,
        '@react-native-firebase/crashlytics': unlinked,
      },
};
