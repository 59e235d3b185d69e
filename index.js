import { registerRootComponent } from 'expo';
import App from './App';
import { device } from './src/services/device';

const backend = { address: process.env.EXPO_PUBLIC_SERVER_URL };

registerRootComponent(() => <App device={device} backend={backend} />);
