export const en = {
  title: 'Home and travel time',
  homeSet: 'Home is set',
  homeUnset: 'Where is home?',
  homeReason:
    'Set it while you’re at home, and Nextbell works out when to leave. The location never leaves this phone.',
  useLocation: 'Use my current location',
  removeHome: 'Remove home',
  homeRemoved: 'Home removed',
  denied: 'Location is off for Nextbell. You can still choose a travel time below.',
  enableLocation: 'Enable location',
  unavailable: 'Your location couldn’t be found. Try again, or choose a travel time below.',
  travelTime: 'Travel time from home',
  travelHint: 'Estimates come from distance alone. If you know your usual time, choose it.',
  estimated: 'About {{duration}}',
  notSet: 'Not set',
  tooFar: 'Too far to estimate',
};
