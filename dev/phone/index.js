// The entry for Expo Go: the phone's real device, and a development server over plain HTTP.
import { registerRootComponent } from 'expo';
import App from '../../App';
import { device } from '../../src/services/device';

const backend = { address: process.env.EXPO_PUBLIC_SERVER_URL, allowHttp: true };

registerRootComponent(() => <App device={device} backend={backend} />);
