import path from 'node:path';

import Database from 'better-sqlite3';

import {createSearchService} from '@domain/Search/searchService';
import {ARTICLE_SCHEMA} from '@infra/articleFormat';
import {PACK_FILE_NAMES} from '@infra/packManifest';
import type {ArticleContent, ArticleSummary, Place} from '@types';
import {foldText} from '@utils/text';

import {openNodeDatabase} from '../../common/openNodeDatabase';
import type {StageContext} from '../stage';
import {defineTask} from '../tasks/task';
import type {PlaceLink} from './parseArticle';
import {countWords, getBodyText, readArticles, type SourceArticle} from './readArticles';
import {resolvePlaceLink} from './resolvePlaceLink';

const WORDS_PER_MINUTE = 180;

interface ResolvedArticle {
  source: SourceArticle;
  summary: ArticleSummary;
  content: ArticleContent;
}

function resolveArticle(
  source: SourceArticle,
  resolveLink: (link: PlaceLink) => Place,
): ResolvedArticle {
  const {id, type, coverSvg, frontMatter} = source;
  const {title, summary} = frontMatter;
  const readingMinutes = Math.ceil(countWords(source) / WORDS_PER_MINUTE);

  let destination: ArticleSummary['destination'] = null;
  if ('place' in frontMatter) {
    const {place: name, lat, lon, radiusKm} = frontMatter;
    destination = {
      place: resolveLink({name, lat, lon, category: 'town'}),
      radiusM: radiusKm * 1000,
    };
  }
  return {
    source,
    summary: {id, type, title, summary, coverSvg, readingMinutes, destination},
    content: {body: source.body, places: source.links.map(resolveLink)},
  };
}

function writeArticleTables(database: Database.Database, articles: ResolvedArticle[]): void {
  database.exec(ARTICLE_SCHEMA);
  const insertArticle = database.prepare('INSERT INTO articles VALUES (?, ?, ?, ?, ?, ?, ?)');
  const insertPlace = database.prepare('INSERT INTO article_places VALUES (?, :name, :lat, :lon)');

  for (const {source, summary, content} of articles) {
    const text = [summary.title, summary.summary, getBodyText(source)].join('\n');
    insertArticle.run(
      source.id,
      source.language,
      source.type,
      foldText(summary.title),
      foldText(text),
      JSON.stringify(summary),
      JSON.stringify(content),
    );
    if (summary.destination) {
      insertPlace.run(source.id, summary.destination.place);
    }
  }
  // After the destinations, so that a town opens its own guide and not one that mentions it.
  for (const {source, content} of articles) {
    content.places.forEach(place => insertPlace.run(source.id, place));
  }
}

/** Returns one warning for each link that is far from its match on the map. */
function addArticles(databasePath: string): string[] {
  const searchDatabase = openNodeDatabase(databasePath);
  const searchService = createSearchService({searchDatabase});
  const warnings = new Set<string>();

  const articles = readArticles().map(source =>
    resolveArticle(source, link => {
      const {place, distantMatch} = resolvePlaceLink(searchService, link);
      if (distantMatch) {
        const distanceKm = (distantMatch.distanceM / 1000).toFixed(1);
        warnings.add(
          `${source.type}/${source.id}: link "${link.name}" is ${distanceKm} km from its match "${distantMatch.name}"`,
        );
      }
      return place;
    }),
  );
  searchDatabase.close();

  const database = new Database(databasePath);
  database.transaction(writeArticleTables)(database, articles);
  database.close();
  return [...warnings];
}

export const addArticlesTask = defineTask(__filename, addArticles);

/** Runs after the search stage, and adds its tables to the search database. Returns warnings. */
export function buildArticles({outputDirectory, runTask}: StageContext): Promise<string[]> {
  return runTask(addArticlesTask, path.join(outputDirectory, PACK_FILE_NAMES.search));
}
