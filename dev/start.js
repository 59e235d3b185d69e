// npm run dev: the real server on the sample organization, and the app in a browser.
import { showInBrowser } from './in-browser.js';
import { serveSample } from './sample-server.js';

await showInBrowser('app', await serveSample('127.0.0.1'));
