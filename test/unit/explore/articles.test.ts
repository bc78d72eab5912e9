import {parseArticle} from '../../../tools/pack/articles/parseArticle';
import {countWords, readArticles} from '../../../tools/pack/articles/readArticles';

const parseBody = markdown => parseArticle(`---\ntitle: Title\nsummary: Summary\n---\n${markdown}`);

describe('parseArticle', () => {
  it('reads a place link inside a list item', () => {
    const {body, links} = parseBody('- See [the falls](geo:-25.69,-54.44 "Cataratas|waterfall")');

    expect(body).toEqual([
      {type: 'list_item', spans: [{text: 'See '}, {text: 'the falls', placeIndex: 0}]},
    ]);
    expect(links).toEqual([{name: 'Cataratas', category: 'waterfall', lat: -25.69, lon: -54.44}]);
  });

  it('keeps HTML characters as text', () => {
    expect(parseBody('Bed & "breakfast" < 5').body[0].spans).toEqual([
      {text: 'Bed & "breakfast" < 5'},
    ]);
  });

  it('reads a file with a byte order mark and CRLF like a clean one', () => {
    const markdown = '---\ntitle: Title\nsummary: Summary\n---\n## Heading\n\nOne\nline.\n';

    expect(parseArticle(`\uFEFF${markdown.replaceAll('\n', '\r\n')}`)).toEqual(
      parseArticle(markdown),
    );
  });

  it('rejects a link that is not a place', () => {
    expect(() => parseBody('[site](https://example.test)')).toThrow('[site](https://example.test)');
  });

  it('names an unsupported Markdown construct', () => {
    expect(() => parseBody('> Quote')).toThrow('"blockquote" is not supported');
  });
});

describe('content', () => {
  const articles = readArticles();

  it('has 250 to 500 words in every article', () => {
    const outliers = articles.filter(
      article => countWords(article) < 250 || countWords(article) > 500,
    );

    expect(outliers.map(({id}) => id)).toEqual([]);
  });

  it('links the same places in both languages', () => {
    const listLinks = language =>
      articles.filter(article => article.language === language).map(({links}) => links);

    expect(listLinks('es')).toEqual(listLinks('en'));
  });
});
