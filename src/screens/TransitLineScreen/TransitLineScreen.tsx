import {useTranslation} from 'react-i18next';

import {
  Card,
  Chip,
  ChipRow,
  Divider,
  IconButton,
  LineBadge,
  ListRow,
  Screen,
  ScreenScrollView,
  TransitFallback,
} from '@components';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {getLineTitle} from '@i18n/transitText';

import type {TransitStackScreenProps} from '../screenParams';
import {StopList} from './StopList';
import {useTransitLineScreen} from './useTransitLineScreen';

export function TransitLineScreen(props: TransitStackScreenProps<'TransitLine'>) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const screen = useTransitLineScreen(props);

  if (!screen.view) {
    return <TransitFallback isLoading={screen.isLoading} onBack={screen.goBack} />;
  }
  const {line, branches, branch, headsign, stops} = screen.view;

  return (
    <Screen title={getLineTitle(line, t)} onBack={screen.goBack}>
      {branches.length > 1 && (
        <ChipRow>
          {branches.map((option, branchIndex) => (
            <Chip
              key={option.name}
              label={option.shortName}
              isSelected={option === branch}
              onPress={() => screen.selectBranch(branchIndex)}
            />
          ))}
        </ChipRow>
      )}
      <ScreenScrollView>
        <Card>
          <ListRow
            title={t('transit.line.direction', {terminus: headsign})}
            subtitle={t('transit.stationCount', {count: stops.length})}
            leading={!isLargeText && <LineBadge label={line.ref} color={line.color} size={32} />}
            trailing={
              branch.routes.length > 1 && (
                <IconButton
                  icon="swap-vert"
                  color="primary"
                  label={t('transit.line.reverse')}
                  onPress={screen.reverseDirection}
                />
              )
            }
          />
          <Divider />
          <StopList view={screen.view} onSelect={screen.showOnMap} />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
