const {existsSync} = require('node:fs');

const hasIosFirebaseFile = existsSync(`${__dirname}/ios/GoogleService-Info.plist`);

module.exports = {
  dependencies: {
    // iOS scans with AVFoundation. This package's ML Kit pod breaks Apple Silicon simulator builds.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
    // Its symbol upload phase fails a build that has no Firebase file.
    '@react-native-firebase/crashlytics': hasIosFirebaseFile
      ? {}
      : {platforms: {ios: {scriptPhases: []}}},
  },
};
