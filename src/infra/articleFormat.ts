/** The article tables of the search database. */
export const ARTICLE_SCHEMA = `
  CREATE TABLE articles (
    id TEXT NOT NULL,
    language TEXT NOT NULL,
    type TEXT NOT NULL,
    folded_title TEXT NOT NULL,
    folded_text TEXT NOT NULL,
    summary_json TEXT NOT NULL, -- ArticleSummary
    content_json TEXT NOT NULL, -- ArticleContent
    PRIMARY KEY (id, language)
  );
  -- The places that have a guide entry. Of two rows for one place, the earlier one wins.
  CREATE TABLE article_places (
    article_id TEXT NOT NULL,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL
  );
`;
