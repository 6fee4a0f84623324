const { Dimensions } = require('react-native');

// The preset's window is 750 points wide, which the app lays out as a tablet.
const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };

Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });
