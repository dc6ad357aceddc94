module.exports = {
  dependencies: {
    // iOS reads barcodes with AVFoundation. This package's ML Kit pods break simulator builds.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
