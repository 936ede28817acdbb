import ReactNativeFormData from 'react-native/Libraries/Network/FormData';

const PHOTO = { uri: 'file:///documents/photos/a.jpg', name: 'a.jpg', type: 'image/jpeg' };
const OPTIONS = { storageArea: 'fridge', activeItemNames: ['Öl', '豆腐'] };

let lastRequest;
let response;

/** Stands where React Native's XMLHttpRequest hands the request to the native module. */
class FakeXmlHttpRequest {
  headers = {};
  onloadend = null;
  getAllResponseHeaders = () => '';
  abort = jest.fn();

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name.toLowerCase()] = value;
  }

  send(body) {
    lastRequest = Object.assign(this, { body });
    if (!response) return this.onerror({});
    Object.assign(this, { status: response.status, responseText: JSON.stringify(response.body) });
    this.onloadend();
  }
}

// axios selects its adapter when it loads.
Object.assign(globalThis, { XMLHttpRequest: FakeXmlHttpRequest, FormData: ReactNativeFormData });
const { createAxiosApiClient } = jest.requireActual('./axios-api-client');

function analysePhotos(signal = new AbortController().signal) {
  return createAxiosApiClient('https://api.test').analysePhotos([PHOTO, PHOTO], OPTIONS, signal);
}

beforeEach(() => {
  response = { status: 200, body: { items: [] } };
});

it('sends the photos as file URIs, after the options', async () => {
  await analysePhotos();

  expect(lastRequest).toMatchObject({ method: 'POST', url: 'https://api.test/analyse' });
  expect(lastRequest.body.getParts()).toMatchObject([
    { fieldName: 'storageArea', string: 'fridge' },
    { fieldName: 'activeItemNames', string: '["Öl","豆腐"]' },
    { fieldName: 'photos', uri: PHOTO.uri, headers: { 'content-type': 'image/jpeg' } },
    { fieldName: 'photos', uri: PHOTO.uri },
  ]);
});

// Android builds the multipart body with this header's type, and throws on any other.
it('leaves the content type and its boundary to the native module', async () => {
  await analysePhotos();

  expect(lastRequest.headers).not.toHaveProperty('content-type');
});

it.each([
  [429, { error: { code: 'rate_limited', message: 'Limit reached.' } }, 'rate_limited'],
  [503, { error: { code: 'server_busy', message: 'Queue full.' } }, 'busy'],
  [503, { error: { code: 'model_unavailable', message: 'No model.' } }, 'unavailable'],
  [422, { error: { code: 'model_refusal', message: 'Refused.' } }, 'refused'],
  [502, '<html>Bad Gateway</html>', 'unavailable'],
  [200, '<html>Sign in to this Wi-Fi</html>', 'malformed'],
])('reports status %i with the body %j as "%s"', async (status, body, failure) => {
  response = { status, body };

  expect(await analysePhotos()).toEqual({ ok: false, failure });
});

it('reports a network error as offline', async () => {
  response = undefined;

  expect(await analysePhotos()).toEqual({ ok: false, failure: 'offline' });
});

it('reports an aborted request as cancelled', async () => {
  const controller = new AbortController();

  controller.abort();

  expect(await analysePhotos(controller.signal)).toEqual({ ok: false, failure: 'cancelled' });
});
