import {useTranslation} from 'react-i18next';

import {EmptyState} from '../EmptyState/EmptyState';
import {Screen} from '../Screen/Screen';
import {ScreenScrollView} from '../Screen/ScreenScrollView';
import {ListSkeleton} from '../Skeleton/ListSkeleton';

interface TransitFallbackProps {
  isLoading: boolean;
  onBack(): void;
}

/** Replaces a trip or a line while its city loads, or when an update has removed it. */
export function TransitFallback({isLoading, onBack}: TransitFallbackProps) {
  const {t} = useTranslation();

  return (
    <Screen title={t('common.tabs.Transit')} onBack={onBack}>
      <ScreenScrollView>
        {isLoading ? (
          <ListSkeleton />
        ) : (
          <EmptyState
            icon="update"
            title={t('transit.outdated.title')}
            message={t('transit.outdated.message')}
            action={{label: t('common.back'), onPress: () => onBack()}}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
