import {createI18n} from '@i18n/createI18n';
import {getPlaceSubtitle} from '@i18n/placeText';
import type {ActivePack} from '@store/activePack';

/** The checks that hold for the articles of every pack. */
export function describeArticles({articleService}: ActivePack) {
  describe.each(['en', 'es'] as const)('articles in %s', language => {
    const openArticles = type =>
      articleService
        .listArticles({type, language, text: ''})
        .map(({id}) => articleService.getArticle(id, language)!);
    const listLinkedPlaces = () =>
      [...openArticles('guide'), ...openArticles('wiki')].flatMap(({body, places}) =>
        body
          .flatMap(({spans}) => spans)
          .flatMap(({placeIndex}) => (placeIndex === undefined ? [] : [places[placeIndex]])),
      );

    it.each([
      [30, 'guide'],
      [15, 'wiki'],
    ])('opens %d articles of type %s', (expectedCount, type) => {
      expect(openArticles(type).filter(({body}) => body.length > 0)).toHaveLength(expectedCount);
    });

    it('gives every link a place with a translated category', () => {
      const {t} = createI18n(language);

      expect(
        listLinkedPlaces().filter(place => getPlaceSubtitle(place, t).startsWith('category.')),
      ).toEqual([]);
    });

    it('finds a guide entry for every linked place', () => {
      expect(listLinkedPlaces().filter(place => !articleService.findArticleId(place))).toEqual([]);
    });
  });
}
