import {useTranslation} from 'react-i18next';

import {usePack} from '@hooks/usePack';
import type {ThemeColor} from '@theme/theme';
import {COMPACT_TEXT_MAX_SCALE} from '@theme/typography';

import {Box, type BoxProps} from '../Box/Box';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

function MapNote({text, fill, color}: {text: string; fill: ThemeColor; color: ThemeColor}) {
  return (
    <Box paddingHorizontal="sm" borderRadius="tag" backgroundColor={fill}>
      <Text variant="micro" color={color} maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
        {text}
      </Text>
    </Box>
  );
}

export function MapCredit(props: BoxProps) {
  const {t} = useTranslation();
  const {channel} = usePack().manifest;
  return (
    <Row flexWrap="wrap-reverse" gap="xs" maxWidth="100%" pointerEvents="none" {...props}>
      <MapNote text={t('map.credit')} fill="surfaceFloating" color="textSecondary" />
      {channel !== 'release' && (
        <MapNote text={t('map.sampleNotice')} fill="accentContainer" color="accentText" />
      )}
    </Row>
  );
}
