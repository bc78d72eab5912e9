import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import type {ArticleType, Language} from '@types';

import {getErrorMessage} from '../../common/runCommand';
import {InputError} from '../inputError';
import {parseArticle, type ParsedArticle} from './parseArticle';

const CONTENT_DIRECTORY = path.resolve(__dirname, '../../../content');
const ARTICLE_TYPES: ArticleType[] = ['guide', 'wiki'];
const LANGUAGES: Language[] = ['en', 'es'];

export interface SourceArticle extends ParsedArticle {
  id: string;
  type: ArticleType;
  language: Language;
  coverSvg: string;
}

function readArticle(type: ArticleType, id: string, language: Language): SourceArticle {
  const readText = (fileName: string) =>
    readFileSync(path.join(CONTENT_DIRECTORY, type, id, fileName), 'utf8');
  try {
    return {
      id,
      type,
      language,
      coverSvg: readText('cover.svg').trim(),
      ...parseArticle(readText(`${language}.md`)),
    };
  } catch (error) {
    throw new InputError(`content/${type}/${id}/${language}.md: ${getErrorMessage(error)}`);
  }
}

/** Reads every article in every language, guides first. */
export function readArticles(): SourceArticle[] {
  return ARTICLE_TYPES.flatMap(type =>
    readdirSync(path.join(CONTENT_DIRECTORY, type), {withFileTypes: true})
      .filter(entry => entry.isDirectory())
      .flatMap(entry => LANGUAGES.map(language => readArticle(type, entry.name, language))),
  );
}

export function getBodyText({body}: ParsedArticle): string {
  return body.map(({spans}) => spans.map(span => span.text).join('')).join('\n');
}

export function countWords(article: ParsedArticle): number {
  return getBodyText(article).split(/\s+/).length;
}
