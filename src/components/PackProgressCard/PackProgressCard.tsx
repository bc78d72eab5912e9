import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useMapPack} from '@domain/MapPack/useCases/useMapPack';
import {useFormatter} from '@hooks/useFormatter';
import {useServices} from '@hooks/useServices';

import {Box} from '../Box/Box';
import {Button} from '../Button/Button';
import {Card} from '../Card/Card';
import {IconTile} from '../IconTile/IconTile';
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

  // iOS suspends the app, and with it the download, when the screen locks.
  useEffect(() => {
    keepAwake.setKeepAwake(state === 'downloading');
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

  return (
    <Card paddingTop="sm" paddingBottom="lg">
      <ListRow
        {...texts}
        paddingHorizontal="lg"
        leading={<IconTile icon="map" size={48} />}
        trailing={
          <Text variant="action" color="primary">
            {Math.floor(fraction * 100)}%
          </Text>
        }
      />
      <Box gap="md" marginTop="sm" paddingHorizontal="lg">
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
