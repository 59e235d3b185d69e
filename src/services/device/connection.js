import NetInfo from '@react-native-community/netinfo';

// The probe would call a public address, which an intranet neither reaches nor should.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** The listener also hears the present state, soon after it subscribes. */
export const onConnectionChange = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
