import {act, fireEvent, screen} from '@testing-library/react-native';

import {createBookmarkService} from '@domain/Bookmark/bookmarkService';
import {BOLD_FONT_FAMILY} from '@theme/typography';

import {fillField, pressButton, renderApp} from '../support/renderApp';

const FIELD_LABEL = 'Place, address or corner';

async function searchFor(query, options) {
  const app = await renderApp(options);
  await pressButton('Search Argentina');
  await fillField(FIELD_LABEL, query);
  return app;
}

async function submitQuery(query) {
  const app = await searchFor(query);
  await act(async () => fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing'));
  await pressButton('Clear text');
  return app;
}

describe('results', () => {
  it('orders the groups by their best result', async () => {
    await searchFor('mendoza');

    const headings = await screen.findAllByRole('heading', {name: /^(Places|Addresses)$/});

    expect(headings.map(({props}) => props.children)).toEqual(['Places', 'Addresses']);
  });

  it('shows the matched part of a name in bold', async () => {
    await searchFor('torto');

    expect(await screen.findByText('Torto')).toHaveStyle({fontFamily: BOLD_FONT_FAMILY});
  });

  it('shows the distance from the user', async () => {
    await searchFor('tortoni');

    expect(await screen.findByRole('button', {name: /Café Tortoni/})).toHaveTextContent(/\d+ m$/);
  });

  it('marks a street as approximate when the number is not mapped', async () => {
    await searchFor('corrientes 99999, caba');

    expect(await screen.findByText(/Avenue · Approximate/)).toBeOnTheScreen();
  });

  it('includes bookmarks', async () => {
    const bookmark = {name: 'Lo de la abuela', note: '', lat: -34.6, lon: -58.38};
    await searchFor('abuela', {
      seedStorage: ({profile}) => createBookmarkService(profile).createBookmark(bookmark),
    });

    expect(await screen.findByText('Lo de la abuela')).toBeOnTheScreen();
  });

  it('says so when nothing matches', async () => {
    await searchFor('xyzzy');

    expect(await screen.findByText('No results in Argentina')).toBeOnTheScreen();
  });

  it('keeps the newer results when an older reply arrives late', async () => {
    const app = await searchFor('');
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
    const app = await searchFor('');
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
    const app = await searchFor('ushuaia');

    await app.receiveUrl('geo:0,0?q=tortoni');

    expect(await screen.findByText('Café Tortoni')).toBeOnTheScreen();
  });

  it('opens the Place sheet for a result', async () => {
    await searchFor('tortoni');

    await pressButton(/Café Tortoni/);

    expect(await screen.findByRole('button', {name: 'Route'})).toBeOnTheScreen();
  });
});

describe('under two characters', () => {
  it('lists a result that was opened before a restart', async () => {
    const app = await searchFor('tortoni');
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
    await searchFor('');

    await pressButton('Pharmacy');

    expect(await screen.findAllByText('Farmacity')).not.toHaveLength(0);
  });
});
