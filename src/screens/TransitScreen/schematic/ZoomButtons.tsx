import {useTranslation} from 'react-i18next';

import {Card, Divider, IconButton} from '@components';
import {spacing} from '@theme/metrics';

const ZOOM_FACTOR = Math.SQRT2;
/** In a lower viewport, a column would reach the Lines button. */
const MIN_COLUMN_VIEWPORT_HEIGHT = 176;

interface ZoomButtonsProps {
  viewportHeight: number;
  onZoom(factor: number): void;
}

export function ZoomButtons({viewportHeight, onZoom}: ZoomButtonsProps) {
  const {t} = useTranslation();
  const isColumn = viewportHeight >= MIN_COLUMN_VIEWPORT_HEIGHT;

  return (
    <Card
      isFloating
      position="absolute"
      right={spacing.lg}
      bottom={spacing.md}
      flexDirection={isColumn ? 'column' : 'row-reverse'}
      borderRadius="control">
      <IconButton
        icon="add"
        label={t('transit.diagram.zoomIn')}
        onPress={() => onZoom(ZOOM_FACTOR)}
      />
      {isColumn && <Divider marginHorizontal="md" />}
      <IconButton
        icon="remove"
        label={t('transit.diagram.zoomOut')}
        onPress={() => onZoom(1 / ZOOM_FACTOR)}
      />
    </Card>
  );
}
