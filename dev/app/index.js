// The entry for a browser: stand-ins for the phone, and a development server over plain HTTP.
import { registerRootComponent } from 'expo';
import App from '../../App';
import { browserDevice } from '../browser';

const address = new URL(process.env.EXPO_PUBLIC_SERVER_URL, location.origin).href.replace(
  /\/$/,
  '',
);

registerRootComponent(() => <App device={browserDevice} backend={{ address, allowHttp: true }} />);
