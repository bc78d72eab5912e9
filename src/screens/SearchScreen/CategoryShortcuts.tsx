import {useTranslation} from 'react-i18next';

import {Card, CategoryIcon, PressableBox, SectionLabel, Text} from '@components';
import {useScaledWindowSize} from '@hooks/useScaledWindowSize';

const CATEGORIES = [
  'fuel',
  'restaurant',
  'hotel',
  'atm',
  'pharmacy',
  'hospital',
  'supermarket',
  'parking',
] as const;
/** At the default font size, the narrowest screen that fits four labels in a row. */
const FOUR_COLUMN_MIN_WIDTH = 320;

export function CategoryShortcuts({onSearch}: {onSearch(query: string): void}) {
  const {t} = useTranslation();
  const {width} = useScaledWindowSize();

  return (
    <>
      <SectionLabel>{t('search.nearby')}</SectionLabel>
      <Card flexDirection="row" flexWrap="wrap" paddingVertical="sm" paddingHorizontal="xxs">
        {CATEGORIES.map(category => {
          const label = t(`search.shortcuts.${category}`);
          return (
            <PressableBox
              key={category}
              aria-label={label}
              width={width >= FOUR_COLUMN_MIN_WIDTH ? '25%' : '50%'}
              alignItems="center"
              gap="xs"
              paddingVertical="sm"
              onPress={() => onSearch(label)}>
              <CategoryIcon category={category} />
              <Text variant="label" textAlign="center">
                {label}
              </Text>
            </PressableBox>
          );
        })}
      </Card>
    </>
  );
}
