import type {Place} from './place';

export type ArticleType = 'guide' | 'wiki';

export interface ArticleSpan {
  text: string;
  emphasis?: 'bold' | 'italic';
  /** Index into the article's `places`, when the span is a link. */
  placeIndex?: number;
}

export interface ArticleBlock {
  type: 'heading' | 'paragraph' | 'list_item';
  spans: ArticleSpan[];
}

export interface ArticleSummary {
  id: string;
  type: ArticleType;
  title: string;
  summary: string;
  coverSvg: string;
  readingMinutes: number;
  /** A guide's town and the area around it that the guide covers. Null for a wiki topic. */
  destination: {place: Place; radiusM: number} | null;
}

export interface ArticleContent {
  body: ArticleBlock[];
  places: Place[];
}

export type Article = ArticleSummary & ArticleContent;
