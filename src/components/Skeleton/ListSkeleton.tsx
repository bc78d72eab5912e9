import {useTranslation} from 'react-i18next';

import {sizes} from '@theme/metrics';

import {Box} from '../Box/Box';
import {Card} from '../Card/Card';
import {Row} from '../Row/Row';
import {Skeleton} from './Skeleton';

export function ListSkeleton({rowCount = 5}: {rowCount?: number}) {
  const {t} = useTranslation();

  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} paddingHorizontal="md">
      {Array.from({length: rowCount}, (_, index) => (
        <Row key={index} gap="md" height={sizes.listRow}>
          <Skeleton width={sizes.iconContainer} height={sizes.iconContainer} borderRadius="pill" />
          <Box flex={1} gap="sm">
            <Skeleton width="65%" />
            <Skeleton width="40%" height={10} />
          </Box>
        </Row>
      ))}
    </Card>
  );
}
