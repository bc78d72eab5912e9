import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {Box, Chip, PoiGroupIcon, Row} from '@components';
import type {PoiGroup} from '@types';
import {POI_GROUPS} from '@utils/category';

export function CategoryChips({onSelect}: {onSelect(group: PoiGroup): void}) {
  const {t} = useTranslation();
  return (
    <Box>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row gap="xs" paddingHorizontal="lg" paddingTop="xs" paddingBottom="md">
          {POI_GROUPS.map(group => (
            <Chip
              key={group}
              isFloating
              label={t(`category.groups.${group}`)}
              leading={<PoiGroupIcon group={group} />}
              onPress={() => onSelect(group)}
            />
          ))}
        </Row>
      </ScrollView>
    </Box>
  );
}
