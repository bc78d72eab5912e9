import type {OpenPack} from '@infra/openPack';

// PLACEHOLDER
export function createArticleService(_pack: OpenPack) {
  return {};
}
