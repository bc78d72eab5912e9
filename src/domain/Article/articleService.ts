import type {OpenPack} from '@infra/openPack';
import type {Article, ArticleSummary, ArticleType, Language, LatLon, Place} from '@types';
import {findMinimum} from '@utils/findMinimum';
import {getDistanceM} from '@utils/geo';
import {foldText} from '@utils/text';

/** Two places of the same name are the same place within these distances. */
const SAME_POI_RADIUS_M = 2000;
const SAME_TOWN_RADIUS_M = 30_000;

export interface ArticleFilter {
  type: ArticleType;
  language: Language;
  text: string;
}

/** Returns the guide with the nearest centre among those that cover `position`. */
export function findGuideAt(
  guides: ArticleSummary[],
  position: LatLon,
): ArticleSummary | undefined {
  return findMinimum(guides, ({destination}) => {
    const distanceM = destination ? getDistanceM(destination.place, position) : Infinity;
    return distanceM <= (destination?.radiusM ?? 0) ? distanceM : Infinity;
  });
}

export function createArticleService({searchDatabase}: Pick<OpenPack, 'searchDatabase'>) {
  return {
    /** Lists the articles that contain `text`: title matches first, then the earliest mention. */
    listArticles({type, language, text}: ArticleFilter): ArticleSummary[] {
      const foldedText = foldText(text.trim());
      const rows = searchDatabase.selectRows<{summaryJson: string}>(
        `SELECT summary_json AS summaryJson FROM articles
         WHERE type = ? AND language = ? AND instr(folded_text, ?) > 0
         ORDER BY instr(folded_title, ?) = 0, instr(folded_text, ?), folded_title`,
        [type, language, foldedText, foldedText, foldedText],
      );
      return rows.map(row => JSON.parse(row.summaryJson));
    },

    getArticle(articleId: string, language: Language): Article | null {
      const [row] = searchDatabase.selectRows<{summaryJson: string; contentJson: string}>(
        `SELECT summary_json AS summaryJson, content_json AS contentJson FROM articles
         WHERE id = ? AND language = ?`,
        [articleId, language],
      );
      return row ? {...JSON.parse(row.summaryJson), ...JSON.parse(row.contentJson)} : null;
    },

    /** Returns the ID of the article that is about `place` or links to it. */
    findArticleId(place: Pick<Place, 'name' | 'kind' | 'lat' | 'lon'>): string | null {
      const radiusM = place.kind === 'place' ? SAME_TOWN_RADIUS_M : SAME_POI_RADIUS_M;
      const rows = searchDatabase.selectRows<LatLon & {articleId: string}>(
        'SELECT article_id AS articleId, lat, lon FROM article_places WHERE name = ? ORDER BY rowid',
        [place.name],
      );
      return rows.find(row => getDistanceM(row, place) <= radiusM)?.articleId ?? null;
    },
  };
}
