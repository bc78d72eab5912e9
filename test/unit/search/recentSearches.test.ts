import {createRecentSearchService} from '@domain/Search/recentSearchService';

import {createMemoryStorage} from '../../../tools/common/memoryStorage';

function listAfterAdding(queries) {
  const service = createRecentSearchService(createMemoryStorage());
  queries.forEach(query => service.addSearch({type: 'query', query}));
  return service.listSearches().map(({query}) => query);
}

it('moves a repeated search to the top', () => {
  expect(listAfterAdding(['cordoba', 'salta', 'Córdoba'])).toEqual(['Córdoba', 'salta']);
});

it('keeps the newest twelve', () => {
  const queries = Array.from({length: 20}, (_, index) => `calle ${index}`);

  expect(listAfterAdding(queries)).toEqual(queries.slice(8).reverse());
});
