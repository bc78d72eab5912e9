import {useTranslation} from 'react-i18next';

import {Card, CategoryIcon, ListRow, SectionLabel} from '@components';

const EXAMPLES = [
  {category: 'address', query: 'Corrientes 348'},
  {category: 'intersection', query: 'Santa Fe y Callao'},
  {category: 'milestone', query: 'Ruta 3 km 120'},
  {category: 'coordinates', query: '-34.6037, -58.3816'},
] as const;

export function SearchExamples({onSearch}: {onSearch(query: string): void}) {
  const {t} = useTranslation();

  return (
    <>
      <SectionLabel>{t('search.examples')}</SectionLabel>
      <Card>
        {EXAMPLES.map(({category, query}, index) => (
          <ListRow
            key={category}
            title={query}
            subtitle={t(`search.exampleKinds.${category}`)}
            leading={<CategoryIcon category={category} />}
            hasDivider={index > 0}
            onPress={() => onSearch(query)}
          />
        ))}
      </Card>
    </>
  );
}
