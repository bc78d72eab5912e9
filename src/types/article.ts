export type ArticleType = 'guide' | 'wiki';
