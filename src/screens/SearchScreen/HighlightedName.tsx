import {useTranslation} from 'react-i18next';

import {Text} from '@components';
import {highlightMatches} from '@domain/Search/highlightMatches';
import {getPlaceTitle} from '@i18n/placeText';
import {BOLD_FONT_FAMILY, typography} from '@theme/typography';
import type {Place} from '@types';

export function HighlightedName({place, query}: {place: Place; query: string}) {
  const {t} = useTranslation();

  const title = getPlaceTitle(place, t);
  const spans = highlightMatches(title, query);
  if (!spans.some(({isMatch}) => isMatch)) {
    return title;
  }

  return spans.map(({text, isMatch}, index) => (
    <Text
      key={index}
      variant="itemTitle"
      fontFamily={isMatch ? BOLD_FONT_FAMILY : typography.body.fontFamily}>
      {text}
    </Text>
  ));
}
