import {screen} from '@testing-library/react-native';

import {createTransitService} from '@domain/Transit/transitService';

import {UNSEEDED_NETWORK} from '../../dev/standIns/unseededNetwork';
import {openTab, pressButton, renderApp} from '../support/renderApp';
import {openSamplePack} from '../support/samplePack';
import {chooseRosario, createSource, findButton, openTransit} from '../support/transitActions';

const REFRESH_PROMPT = 'This map is over 30 days old';

describe('a city that the pack lacks', () => {
  it('shows that it is loading', async () => {
    await openTransit({
      services: {transitSource: createSource({fetchCity: () => new Promise(() => {})})},
    });

    await chooseRosario();

    expect(await screen.findByText('Loading the transit map')).toBeOnTheScreen();
  });

  it('is not downloaded while offline', async () => {
    const app = await openTransit();
    await app.setConditions({isOnline: false});

    await chooseRosario();

    expect(await screen.findByText('Transit map not downloaded')).toBeOnTheScreen();
  });

  it('downloads when the connection returns', async () => {
    const app = await openTransit();
    await app.setConditions({isOnline: false});
    await chooseRosario();

    await app.setConditions({isOnline: true});

    expect(await findButton('Go')).toBeOnTheScreen();
  });

  it('opens offline after a restart once it is downloaded', async () => {
    const app = await openTransit();
    await chooseRosario();
    await findButton('Go');
    await app.setConditions({isOnline: false});

    await app.restartApp();
    await openTab('Transit');
    await pressButton('Lines');

    expect(await findButton(/^Tren de Cercanías/)).toBeOnTheScreen();
  });
});

describe('a cache over 30 days old', () => {
  async function openStaleCity({transitSource = createSource(), isOnline = true} = {}) {
    const {services} = await renderApp({services: {transitSource}, conditions: {isOnline}});
    const storage = services.storage.profile;
    const service = createTransitService({storage, source: createSource(), pack: openSamplePack()});
    jest.useFakeTimers({now: new Date('2020-01-01')});
    await service.downloadCity(UNSEEDED_NETWORK.id);
    jest.useRealTimers();
    service.saveSelectedCityId(UNSEEDED_NETWORK.id);
    await openTab('Transit');
    await findButton('Go');
  }

  it('prompts until it is refreshed', async () => {
    await openStaleCity();

    await pressButton('Refresh');

    expect(await screen.findByText('Transit map updated')).toBeOnTheScreen();
    expect(screen.queryByText(REFRESH_PROMPT)).toBeNull();
  });

  it('stays in use after a malformed reply', async () => {
    await openStaleCity({transitSource: createSource({fetchCity: async () => ({})})});

    await pressButton('Refresh');

    expect(await screen.findByText(/^Could not refresh/)).toBeOnTheScreen();
    expect(await findButton('Go')).toBeOnTheScreen();
  });

  it.each([
    ['offline', {isOnline: false}],
    ['with no source configured', {transitSource: createSource({isConfigured: false})}],
  ])('shows no prompt %s', async (_, options) => {
    await openStaleCity(options);

    expect(screen.queryByText(REFRESH_PROMPT)).toBeNull();
  });
});
