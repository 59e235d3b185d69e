// The globals of a phone.
import ReactNativeFormData from 'react-native/Libraries/Network/FormData';

/** As much of XMLHttpRequest as axios uses. */
class StandInRequest extends EventTarget {
  upload = new EventTarget();
  onloadend = null;
  headers = {};

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name.toLowerCase()] = value;
  }

  abort() {}

  async send(data) {
    // Loaded late, since it loads axios, which looks for these globals only once.
    const { answerTo, withFilesRead } = require('./network');
    const { method, url, headers } = this;
    const isForm = data instanceof FormData;
    // Android refuses a text with no type, and a form with any type but this one.
    const type = headers['content-type'];
    if (isForm ? type && !type.startsWith('multipart/') : data && !type) return this.onerror();

    const body = isForm ? await withFilesRead(data) : JSON.parse(data ?? '{}');
    const sent = { lengthComputable: true, loaded: 1, total: 1 };
    this.upload.dispatchEvent(Object.assign(new Event('progress'), sent));
    const answer = await answerTo({ method, url, headers, body }).catch(() => null);
    if (!answer) return this.onerror();
    this.status = answer.status;
    this.responseText = Buffer.from(answer.bytes).toString();
    this.onloadend();
  }
}

const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
globalThis.FormData = installFormDataPatch(ReactNativeFormData);
globalThis.XMLHttpRequest = StandInRequest;
// Hermes has none of these.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'])
  delete Intl[name];
// React's development build takes a stack for each element, and Jest makes those 100 frames deep.
Error.stackTraceLimit = 10;
process.env.EXPO_PUBLIC_SERVER_URL = 'https://warkat.invalid';
