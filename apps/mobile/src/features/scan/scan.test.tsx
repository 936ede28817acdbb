import { act, fireEvent, screen } from '@testing-library/react-native';
import { FailingPreview } from '../../../../../dev/fakes/fake-camera';
import { createDetectedItem } from '../../../../../dev/fixtures/scans';
import { createTestContext } from '../../../../../dev/testing/create-test-context';
import {
  advanceTime,
  flushUpdates,
  launchApp,
  pressControl,
  renderApp,
} from '../../../../../dev/testing/render-app';

function getState(app) {
  return app.getContext().store.getState();
}

async function photographAndAnalyse() {
  await pressControl('Take photo');
  await pressControl('Analyse');
}

async function openScanWith(configureServices) {
  const { services } = await createTestContext();
  configureServices(services);
  return launchApp(services, '/scan');
}

describe('Scan', () => {
  it('acceptance check 2: offline, the scan is stored as pending with Retry', async () => {
    const app = await renderApp({}, '/scan');
    app.services.apiClient.faults.failure = 'offline';

    await photographAndAnalyse();

    expect(screen.getByText('Scanning needs a connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
    expect(getState(app).unconfirmedScans).toMatchObject([{ status: 'pending', photoCount: 1 }]);
  });

  it('acceptance check 3: four taps put the apple under Use soon and the milk under Fresh', async () => {
    await renderApp();

    await pressControl('Scan');
    await photographAndAnalyse();
    await pressControl('Confirm 2 items');

    const texts = screen.getAllByText(/^(Use soon|Fresh|apple|milk)$/i);
    const lastTexts = texts.slice(-4).map((text) => text.props.children.toLowerCase());
    expect(lastTexts).toEqual(['use soon', 'apple', 'fresh', 'milk']);
  });

  it('acceptance check 5: a score of 130 and -4 days show as 100 and 0', async () => {
    const app = await renderApp({}, '/scan');
    app.services.apiClient.replies.items = [createDetectedItem({ score: 130, daysLeft: -4 })];

    await photographAndAnalyse();

    expect(screen.getByText('100')).toBeOnTheScreen();
    expect(screen.getByText('0 days')).toBeOnTheScreen();
  });

  it('opens the review when Retry succeeds', async () => {
    const app = await renderApp({}, '/scan');
    app.services.apiClient.faults.failure = 'busy';
    await photographAndAnalyse();
    app.services.apiClient.faults.failure = undefined;

    await pressControl('Retry');

    expect(screen.getByText('2 items found')).toBeOnTheScreen();
  });

  it('says what is uploaded until the first scan is analysed', async () => {
    await renderApp({}, '/scan');
    expect(screen.getByText(/go to Crisper's server/)).toBeOnTheScreen();

    await photographAndAnalyse();
    await pressControl('Confirm 2 items');
    await pressControl('Scan');

    expect(screen.queryByText(/go to Crisper's server/)).toBeNull();
  });

  it('keeps the photo when the analysis is cancelled', async () => {
    const app = await renderApp({}, '/scan');
    app.services.apiClient.faults.delayMs = 60_000;
    await photographAndAnalyse();

    await pressControl('Cancel');

    expect(screen.getByText('1 of 3 photos')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Analyse' })).toBeEnabled();
  });

  it("cancels the analysis on Android's back button", async () => {
    const app = await renderApp({}, '/scan');
    app.services.apiClient.faults.delayMs = 60_000;
    await photographAndAnalyse();

    fireEvent(screen.getByText('Looking at your food…'), 'requestClose');
    await flushUpdates();

    expect(getState(app).requests.size).toBe(0);
  });

  it('replaces the spinner with a message after 45 s', async () => {
    const app = await renderApp({}, '/scan');
    app.services.apiClient.faults.delayMs = 60_000;
    await photographAndAnalyse();

    await advanceTime(app, 45_000);

    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });

  it('offers new photos when nothing is recognised', async () => {
    const app = await renderApp({}, '/scan');
    app.services.apiClient.replies.items = [];
    await photographAndAnalyse();

    await pressControl('Take new photos');

    expect(screen.getByText('Up to 3 photos')).toBeOnTheScreen();
  });

  it('leaves the photos on Home when the screen is closed', async () => {
    await renderApp({}, '/scan');
    await pressControl('Produce drawer', 'radio');
    await pressControl('Take photo');

    await pressControl('Close');

    expect(screen.getByText('Drawer scan today')).toBeOnTheScreen();
  });

  it('takes one photo on a double tap', async () => {
    await renderApp({}, '/scan');
    const shutter = screen.getByRole('button', { name: 'Take photo' });

    await act(async () => [1, 2].forEach(() => fireEvent.press(shutter)));
    await flushUpdates();

    expect(screen.getByText('1 of 3 photos')).toBeOnTheScreen();
  });

  it('disables the shutter at three photos', async () => {
    await renderApp({}, '/scan');

    for (let index = 0; index < 3; index += 1) await pressControl('Take photo');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  it('shows the camera once the permission is given', async () => {
    await openScanWith(({ camera }) => (camera.permission.status = 'undetermined'));

    await pressControl('Turn on the camera');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('links to system settings when the permission is denied', async () => {
    const openAppSettings = jest.fn();
    await openScanWith(({ camera, systemSettings }) => {
      camera.permission.status = 'denied';
      systemSettings.openAppSettings = openAppSettings;
    });

    await pressControl('Open settings');

    expect(openAppSettings).toHaveBeenCalled();
  });

  it('scans a photo from the gallery without the camera', async () => {
    await openScanWith(({ camera }) => (camera.permission.status = 'denied'));

    await pressControl('Choose from your photos');
    await pressControl('Analyse');

    expect(screen.getByText('2 items found')).toBeOnTheScreen();
  });

  it('says so when the camera does not start', async () => {
    await openScanWith(({ camera }) => (camera.Preview = FailingPreview));

    expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
  });
});
