export const en = {
  deniedTitle: 'Camera access is off',
  deniedMessage: 'Allow the camera in Settings to scan codes. No picture is kept.',
  unavailableTitle: 'The camera isn’t available',
  unavailableMessage: 'Another app may be using it, or this device has none.',
};
