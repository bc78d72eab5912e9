import {act, fireEvent, screen} from '@testing-library/react-native';

import {createBookmarkService} from '@domain/Bookmark/bookmarkService';
import {BOLD_FONT_FAMILY} from '@theme/typography';

import {fillField, pressButton, renderApp} from '../support/renderApp';
import {setFontScale} from '../support/setFontScale';

const FIELD_LABEL = 'Place, address or corner';

function seedBookmark({profile}) {
  createBookmarkService(profile).createBookmark({
    name: 'Lo de la abuela',
    note: '',
    lat: -34.6044,
    lon: -58.3923,
  });
}

async function renderSearchResults(query, options) {
  const app = await renderApp(options);
  await pressButton('Search Argentina');
  await fillField(FIELD_LABEL, query);
  return app;
}

async function submitQuery(query) {
  const app = await renderSearchResults(query);
  await act(async () => fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing'));
  await pressButton('Clear text');
  return app;
}

describe('results', () => {
  it('orders the groups by their best result', async () => {
    await renderSearchResults('mendoza');

    const headings = await screen.findAllByRole('heading', {name: /^(Places|Addresses)$/});

    expect(headings.map(({props}) => props.children)).toEqual(['Places', 'Addresses']);
  });

  it('shows the matched part of a name in bold', async () => {
    await renderSearchResults('torto');

    expect(await screen.findByText('Torto')).toHaveStyle({fontFamily: BOLD_FONT_FAMILY});
  });

  it('shows the distance from the user', async () => {
    await renderSearchResults('tortoni');

    expect(await screen.findByRole('button', {name: /Café Tortoni/})).toHaveTextContent(/\d+ m$/);
  });

  it('keeps the distance with large text', async () => {
    setFontScale(2);
    await renderSearchResults('tortoni');

    expect(await screen.findByRole('button', {name: /Café Tortoni/})).toHaveTextContent(
      /\d+ m · Café/,
    );
  });

  it('marks a street as approximate when the number is not mapped', async () => {
    await renderSearchResults('corrientes 99999, caba');

    expect(await screen.findByText(/Avenue · Approximate/)).toBeOnTheScreen();
  });

  it('includes bookmarks', async () => {
    await renderSearchResults('abuela', {seedStorage: seedBookmark});

    expect(await screen.findByText('Lo de la abuela')).toBeOnTheScreen();
  });

  it('says so when nothing matches', async () => {
    await renderSearchResults('xyzzy');

    expect(await screen.findByText('No results in Argentina')).toBeOnTheScreen();
  });

  it('keeps the newer results when an older reply arrives late', async () => {
    const app = await renderSearchResults('');
    const {searchService} = app.container.mapPackStore.getState().pack;
    const slowPlaces = searchService.searchPlaces({
      query: 'ushuaia',
      biasPosition: {lat: -34.6, lon: -58.4},
    });
    await fillField(FIELD_LABEL, 'ushuaia');
    const [olderQuery] = app.container.queryClient
      .getQueryCache()
      .findAll({predicate: ({queryKey}) => queryKey.includes('ushuaia'), type: 'active'});
    await fillField(FIELD_LABEL, 'tortoni');
    await screen.findByText('Café Tortoni');

    await act(() =>
      olderQuery.fetch({
        ...olderQuery.options,
        queryFn: async () => ({query: 'ushuaia', places: slowPlaces}),
      }),
    );

    expect(screen.getByText('Café Tortoni')).toBeOnTheScreen();
    expect(screen.queryByText('Ushuaia')).toBeNull();
  });

  it('offers a retry when the index cannot be read', async () => {
    const app = await renderSearchResults('');
    const {searchService} = app.container.mapPackStore.getState().pack;
    const failure = jest.spyOn(searchService, 'searchPlaces').mockImplementation(() => {
      throw new Error('disk I/O error');
    });
    await fillField(FIELD_LABEL, 'tortoni');
    await screen.findByText('Something went wrong');

    failure.mockRestore();
    await pressButton('Retry');

    expect(await screen.findByText('Café Tortoni')).toBeOnTheScreen();
  });

  it('searches for the text of a geo: link that arrives while it is open', async () => {
    const app = await renderSearchResults('ushuaia');

    await app.receiveUrl('geo:0,0?q=tortoni');

    expect(await screen.findByText('Café Tortoni')).toBeOnTheScreen();
  });

  it('opens the Place sheet for a result', async () => {
    await renderSearchResults('tortoni');

    await pressButton(/Café Tortoni/);

    expect(await screen.findByRole('button', {name: 'Route'})).toBeOnTheScreen();
  });
});

describe('under two characters', () => {
  it('lists a result that was opened before a restart', async () => {
    const app = await renderSearchResults('tortoni');
    await pressButton(/Café Tortoni/);

    await app.restartApp();
    await pressButton('Search Argentina');
    await fillField(FIELD_LABEL, 'm');

    expect(await screen.findByText('Café Tortoni')).toBeOnTheScreen();
  });

  it('repeats a submitted query', async () => {
    await submitQuery('tortoni');

    await pressButton('tortoni');

    expect(await screen.findByText('Café Tortoni')).toBeOnTheScreen();
  });

  it('clears the recent searches from storage', async () => {
    const app = await submitQuery('tortoni');

    await pressButton('Clear recent searches');

    expect(await screen.findByText('Ways to search')).toBeOnTheScreen();
    expect(app.services.storage.history.getAllKeys().join()).not.toContain('tortoni');
  });

  it('searches for a category from its shortcut', async () => {
    await renderSearchResults('');

    await pressButton('Pharmacy');

    expect(await screen.findAllByText('Farmacity')).not.toHaveLength(0);
  });
});

describe('as the picker of the Route planner', () => {
  async function openPicker(fieldName) {
    await renderSearchResults('tortoni', {seedStorage: seedBookmark});
    await pressButton(/Café Tortoni/);
    await pressButton('Route');
    await screen.findByText(/arrive \d/);
    await pressButton(fieldName);
  }

  it('returns a result', async () => {
    await openPicker(/^To:/);

    await fillField(FIELD_LABEL, 'corrientes 348');
    await pressButton(/Avenida Corrientes 348/);

    expect(
      await screen.findByRole('button', {name: 'To: Avenida Corrientes 348'}),
    ).toBeOnTheScreen();
  });

  it('offers the bookmarks before anything is typed', async () => {
    await openPicker(/^From:/);

    await pressButton(/Lo de la abuela/);

    expect(await screen.findByRole('button', {name: 'From: Lo de la abuela'})).toBeOnTheScreen();
  });

  it('offers the current location', async () => {
    await openPicker(/^To:/);

    await pressButton('My location');

    expect(await screen.findByRole('button', {name: /^To: My location/})).toBeOnTheScreen();
  });
});
