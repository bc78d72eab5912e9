import {useTranslation} from 'react-i18next';

import {Text} from '@components';
import {highlightMatches} from '@domain/Search/highlightMatches';
import {getPlaceTitle} from '@i18n/placeText';
import {BOLD_FONT_FAMILY, typography} from '@theme/typography';
import type {Place} from '@types';

export function HighlightedName({place, query}: {place: Place; query: string}) {
  const {t} = useTranslation();

  return highlightMatches(getPlaceTitle(place, t), query).map(({text, isMatch}, index) => (
    <Text
      key={index}
      variant="itemTitle"
      fontFamily={isMatch ? BOLD_FONT_FAMILY : typography.body.fontFamily}>
      {text}
    </Text>
  ));
}
