import type {Bookmark, LatLon, Place} from '@types';

import {isInCoverage} from '../MapStyle/framing';
import type {SearchIndex} from './index/searchIndex';
import {parseCoordinates} from './parseCoordinates';
import {type LocationLink, parseLocationLink} from './parseLocationLink';
import {parseQuery} from './parseQuery';
import {describeCoordinates} from './reverseGeocode';
import {searchBookmarks} from './searchBookmarks';
import {searchTokens} from './searchTokens';
import {selectResults} from './selectResults';

export interface SearchRequest {
  query: string;
  biasPosition: LatLon;
  bookmarks?: readonly Bookmark[];
}

/** People omit the minus signs, or put the longitude first. Either is undone if that gives Argentina. */
function correctPosition(position: LatLon): LatLon {
  const [lat, lon] = [-Math.abs(position.lat), -Math.abs(position.lon)];
  return (
    [
      {lat, lon},
      {lat: lon, lon: lat},
    ].find(isInCoverage) ?? position
  );
}

function parseInput(text: string): LocationLink {
  const position = parseCoordinates(text);
  if (!position) {
    return parseLocationLink(text) ?? {type: 'query', query: text};
  }
  const namesHemispheres = /[ns]/i.test(text);
  return {type: 'position', position: namesHemispheres ? position : correctPosition(position)};
}

export function searchPlaces(
  index: SearchIndex,
  {query, biasPosition, bookmarks = []}: SearchRequest,
): Place[] {
  const input = parseInput(query);
  if (input.type === 'position') {
    return [index.loadPlace(describeCoordinates(index, input.position, input.label))];
  }
  const tokens = parseQuery(input.query);
  if (tokens.length === 0) {
    return [];
  }
  const scope = {index, biasPosition: input.biasPosition ?? biasPosition, filters: []};
  return selectResults(scope, [
    ...searchBookmarks(scope, tokens, bookmarks),
    ...searchTokens(scope, tokens),
  ]);
}
