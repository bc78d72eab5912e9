import {useTranslation} from 'react-i18next';

import {Box, Screen, SegmentedControl, Tag} from '@components';
import {useIsLargeText} from '@hooks/useIsLargeText';

import type {TabScreenProps} from '../screenParams';
import {ArticleList} from './ArticleList';
import {PoiList} from './PoiList';
import {useExploreScreen} from './useExploreScreen';

const SECTIONS = [
  {value: 'guide', icon: 'menu-book'},
  {value: 'wiki', icon: 'article'},
  {value: 'pois', icon: 'place'},
] as const;

export function ExploreScreen(props: TabScreenProps<'Explore'>) {
  const {t} = useTranslation();
  const {section, userPosition, ...actions} = useExploreScreen(props);
  const isLargeText = useIsLargeText();

  return (
    <Screen
      title={t('explore.title')}
      headerAccessory={
        !isLargeText && (
          <Box maxWidth="50%" marginRight="xs">
            <Tag label={t('explore.worksOffline')} icon="offline-pin" tone="success" />
          </Box>
        )
      }>
      <SegmentedControl
        options={SECTIONS.map(option => ({...option, label: t(`explore.tabs.${option.value}`)}))}
        value={section}
        onChange={actions.setSection}
        marginHorizontal="lg"
        marginBottom="sm"
      />
      {section === 'pois' ? (
        <PoiList
          userPosition={userPosition}
          onOpenPlace={actions.openPlace}
          onShowOnMap={actions.showOnMap}
        />
      ) : (
        <ArticleList
          key={section}
          type={section}
          userPosition={userPosition}
          onOpenArticle={actions.openArticle}
        />
      )}
    </Screen>
  );
}
