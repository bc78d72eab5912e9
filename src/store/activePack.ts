import {createArticleService} from '@domain/Article/articleService';
import {createRoutingService} from '@domain/Routing/routingService';
import {createSearchService} from '@domain/Search/searchService';
import type {OpenPack} from '@infra/openPack';

/** The open pack with the services that read it. Their caches end with the pack. */
export type ActivePack = ReturnType<typeof createActivePack>;

export function createActivePack(pack: OpenPack) {
  return {
    ...pack,
    articleService: createArticleService(pack),
    routingService: createRoutingService(pack),
    searchService: createSearchService(pack),
  };
}
