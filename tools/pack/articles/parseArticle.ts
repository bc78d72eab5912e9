import parseFrontMatter from 'gray-matter';
import {lexer, type MarkedToken, type Token, type Tokens} from 'marked';
import {z} from 'zod';

import {
  ADDRESS_CATEGORIES,
  type ArticleBlock,
  type ArticleSpan,
  type Category,
  type LatLon,
  PLACE_CATEGORIES,
  POI_CATEGORIES_BY_GROUP,
} from '@types';

const CATEGORIES = [
  ...Object.values(POI_CATEGORIES_BY_GROUP).flat(),
  ...PLACE_CATEGORIES,
  ...ADDRESS_CATEGORIES,
];

const topicSchema = z.strictObject({title: z.string(), summary: z.string()});
const guideSchema = topicSchema.extend({
  place: z.string(),
  lat: z.number(),
  lon: z.number(),
  radiusKm: z.number(),
});
const frontMatterSchema = z.union([guideSchema, topicSchema]);

/** Written in Markdown as `[text](geo:LAT,LON "name|category")`. */
export interface PlaceLink extends LatLon {
  name: string;
  category: Category;
}

export interface ParsedArticle {
  frontMatter: z.infer<typeof frontMatterSchema>;
  body: ArticleBlock[];
  links: PlaceLink[];
}

function parsePlaceLink({href, title, raw}: Tokens.Link): PlaceLink {
  const position = /^geo:(-?[\d.]+),(-?[\d.]+)$/.exec(href);
  const [name, categoryName] = (title ?? '').split('|');
  const category = CATEGORIES.find(candidate => candidate === categoryName);
  if (!position || !category) {
    throw new Error(`Link ${raw} does not match [text](geo:LAT,LON "name|category")`);
  }
  return {name, category, lat: Number(position[1]), lon: Number(position[2])};
}

function throwUnsupportedToken({type, raw}: Token): never {
  throw new Error(`Markdown token type "${type}" is not supported: ${raw}`);
}

/** Converts inline tokens to spans, and appends each link to `links`. */
function parseSpans(tokens: Token[], links: PlaceLink[]): ArticleSpan[] {
  return (tokens as MarkedToken[]).flatMap((token): ArticleSpan[] => {
    switch (token.type) {
      case 'text':
        return token.tokens
          ? parseSpans(token.tokens, links)
          : [{text: token.text.replaceAll('\n', ' ')}];
      case 'escape':
        return [{text: token.text}];
      case 'strong':
        return parseSpans(token.tokens, links).map(span => ({...span, emphasis: 'bold'}));
      case 'em':
        return parseSpans(token.tokens, links).map(span => ({...span, emphasis: 'italic'}));
      case 'link':
        links.push(parsePlaceLink(token));
        return [{text: token.text, placeIndex: links.length - 1}];
      default:
        return throwUnsupportedToken(token);
    }
  });
}

function parseBlocks(tokens: Token[], links: PlaceLink[]): ArticleBlock[] {
  return (tokens as MarkedToken[]).flatMap((token): ArticleBlock[] => {
    switch (token.type) {
      case 'space':
        return [];
      case 'heading':
      case 'paragraph':
        return [{type: token.type, spans: parseSpans(token.tokens, links)}];
      case 'list':
        return token.items.map(item => ({
          type: 'list_item',
          spans: parseSpans(item.tokens, links),
        }));
      default:
        return throwUnsupportedToken(token);
    }
  });
}

export function parseArticle(markdown: string): ParsedArticle {
  const {data, content} = parseFrontMatter(markdown);
  const links: PlaceLink[] = [];
  const body = parseBlocks(lexer(content), links);
  return {frontMatter: frontMatterSchema.parse(data), body, links};
}
