import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {
  Box,
  Card,
  Chip,
  Divider,
  IconButton,
  LineBadge,
  ListRow,
  Row,
  Screen,
  ScreenScrollView,
  TransitFallback,
} from '@components';
import {getLineTitle} from '@i18n/transitText';

import type {StackScreenProps} from '../screenParams';
import {StopList} from './StopList';
import {useTransitLineScreen} from './useTransitLineScreen';

export function TransitLineScreen(props: StackScreenProps<'TransitLine'>) {
  const {t} = useTranslation();
  const screen = useTransitLineScreen(props);

  if (!screen.view) {
    return <TransitFallback isLoading={screen.isLoading} onBack={screen.goBack} />;
  }
  const {line, branches, branch, headsign, stops} = screen.view;

  return (
    <Screen title={getLineTitle(line, t)} onBack={screen.goBack}>
      {branches.length > 1 && (
        <Box>
          <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            <Row gap="sm" paddingHorizontal="lg" paddingBottom="xs">
              {branches.map((option, branchIndex) => (
                <Chip
                  key={option.name}
                  label={option.name}
                  isSelected={option === branch}
                  onPress={() => screen.selectBranch(branchIndex)}
                />
              ))}
            </Row>
          </ScrollView>
        </Box>
      )}
      <ScreenScrollView>
        <Card>
          <ListRow
            title={t('transit.line.direction', {terminus: headsign})}
            subtitle={t('transit.stationCount', {count: stops.length})}
            leading={<LineBadge label={line.ref} color={line.color} size={32} />}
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
