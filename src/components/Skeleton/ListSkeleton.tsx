import {useTranslation} from 'react-i18next';

import {sizes} from '@theme/metrics';

import {Box} from '../Box/Box';
import {Card} from '../Card/Card';
import {Row} from '../Row/Row';
import {Skeleton} from './Skeleton';

const ROW_COUNT = 5;

/** The rows are on a card, except in a sheet, which is a surface already. */
export function ListSkeleton({isInSheet}: {isInSheet?: boolean}) {
  const {t} = useTranslation();
  const Container = isInSheet ? Box : Card;

  return (
    <Container
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      paddingHorizontal={isInSheet ? 'none' : 'md'}>
      {Array.from({length: ROW_COUNT}, (_, index) => (
        <Row key={index} gap="md" height={sizes.listRow}>
          <Skeleton width={sizes.iconContainer} height={sizes.iconContainer} borderRadius="pill" />
          <Box flex={1} gap="sm">
            <Skeleton width="65%" />
            <Skeleton width="40%" height={10} />
          </Box>
        </Row>
      ))}
    </Container>
  );
}
