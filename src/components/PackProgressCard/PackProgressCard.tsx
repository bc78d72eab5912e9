import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useMapPack} from '@domain/MapPack/useCases/useMapPack';
import {useFormatter} from '@hooks/useFormatter';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {useServices} from '@hooks/useServices';

import {Box} from '../Box/Box';
import {Button} from '../Button/Button';
import {Card} from '../Card/Card';
import {ListRow} from '../ListRow/ListRow';
import {ProgressBar} from '../ProgressBar/ProgressBar';
import {Text} from '../Text/Text';
import {PackPartChecklist} from './PackPartChecklist';

/** The progress of the pack that is being copied, downloaded or verified. */
export function PackProgressCard() {
  const {t} = useTranslation();
  const {formatByteCount} = useFormatter();
  const {state, progress, cancelDownload} = useMapPack();
  const {keepAwake} = useServices();
  const isLargeText = useIsLargeText();

  // iOS suspends the app, and with it the download, when the screen locks.
  useEffect(() => {
    if (state !== 'downloading') {
      return;
    }
    keepAwake.setKeepAwake(true);
    return () => keepAwake.setKeepAwake(false);
  }, [keepAwake, state]);

  const isComplete = state === 'ready' && !progress;
  const fraction = progress ? progress.completedBytes / progress.totalBytes : Number(isComplete);
  const texts =
    progress?.origin === 'download'
      ? {
          title: t('mapPack.downloading'),
          subtitle: t('mapPack.downloadedOf', {
            completed: formatByteCount(progress.completedBytes),
            total: formatByteCount(progress.totalBytes),
          }),
        }
      : {
          title: t(isComplete ? 'mapPack.ready' : 'mapPack.checking'),
          subtitle: t('mapPack.onPhone'),
        };

  const percentText = (
    <Text variant="action" color="primary">
      {Math.floor(fraction * 100)}%
    </Text>
  );

  return (
    <Card paddingTop="sm" paddingBottom="lg">
      <ListRow
        {...texts}
        paddingHorizontal="lg"
        tile={{icon: 'map', size: 48}}
        trailing={!isLargeText && percentText}
      />
      <Box gap="md" marginTop="sm" paddingHorizontal="lg">
        {isLargeText && percentText}
        <ProgressBar label={texts.title} fraction={fraction} />
        <PackPartChecklist pendingPaths={isComplete ? [] : progress?.pendingPaths} />
        {state === 'downloading' && (
          <Button
            variant="tonal"
            isCompact
            label={t('mapPack.cancelDownload')}
            onPress={cancelDownload}
          />
        )}
      </Box>
    </Card>
  );
}
