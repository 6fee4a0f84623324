module.exports = {
  dependencies: {
    // iOS scans with AVFoundation, so it needs neither this package nor its ML Kit pods.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
