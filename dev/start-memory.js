// npm run dev:memory: the app in a browser, on the in-memory stand-in. It needs no PostgreSQL.
import { showInBrowser } from './in-browser.js';

await showInBrowser('memory-app');
