import {act, fireEvent, screen} from '@testing-library/react-native';

import {fillField, openTab, pressButton, pressControl, renderApp} from '../support/renderApp';

async function openExplore(section = 'Guide') {
  await renderApp({conditions: {isOnline: false}});
  await openTab('Explore');
  await pressControl('radio', section);
}

it('features the guide for the position of the user', async () => {
  await openExplore();

  expect(await screen.findByRole('button', {name: 'Buenos Aires'})).toHaveTextContent(
    /You are here/,
  );
});

it('filters guides by their text, ignoring accents', async () => {
  await openExplore();

  await fillField('Filter destinations', 'mirador de los condores');

  expect(await screen.findByText('El Chaltén')).toBeOnTheScreen();
  expect(screen.queryByText('Buenos Aires')).toBeNull();
});

it('says when no article matches', async () => {
  await openExplore('Wiki');

  await fillField('Filter topics', 'zzzz');

  expect(await screen.findByText('No articles match')).toBeOnTheScreen();
});

it('opens the Place sheet from a link in an article', async () => {
  await openExplore();
  await pressButton('Buenos Aires');

  await pressControl('link', 'Teatro Colón');

  expect(await screen.findByRole('heading', {name: 'Teatro Colón'})).toBeOnTheScreen();
});

it('opens the article from the Guide entry of a place', async () => {
  await openExplore();
  await pressButton('Buenos Aires');
  await pressControl('link', 'Teatro Colón');

  await pressButton('Guide entry');

  expect(await screen.findByRole('heading', {name: 'Buenos Aires'})).toBeOnTheScreen();
});

it('shows no distances in the guide of a distant town', async () => {
  await openExplore();

  await pressButton('Bariloche');

  expect(await screen.findByRole('button', {name: 'Centro Cívico'})).not.toHaveTextContent(/km/);
});

it('lists POIs around a chosen city', async () => {
  await openExplore('POIs');
  await pressControl('checkbox', 'Fuel');

  await pressButton('Near me, choose a city');
  await fillField('Search towns', 'ushuaia');
  await pressButton('Ushuaia');

  expect(await screen.findAllByText(/^Fuel station · Ushuaia/)).not.toHaveLength(0);
});

it('offers the nearest destination first in the city picker', async () => {
  await openExplore('POIs');

  await pressButton('Near me, choose a city');

  const [firstCity] = await screen.findAllByRole('button', {name: /^(City|Town) · /});
  expect(firstCity).toHaveTextContent(/Buenos Aires/);
});

it('loads the next page of POIs at the end of the list', async () => {
  await openExplore('POIs');
  const getRowCount = () => screen.getByTestId('poi-list').props.data.length;
  const firstPageCount = getRowCount();

  await act(async () => fireEvent(screen.getByTestId('poi-list'), 'endReached'));

  expect(getRowCount()).toBeGreaterThan(firstPageCount);
});

it('shows the listed POIs on the map', async () => {
  await openExplore('POIs');

  await pressButton('Show on map');

  expect(await screen.findByRole('heading', {name: 'Sights'})).toBeOnTheScreen();
});
