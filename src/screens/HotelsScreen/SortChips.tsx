import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Box, Chip, ChipRow} from '@components';
import {HOTEL_SORT_ORDERS, type HotelSortOrder} from '@domain/Hotel/hotelService';
import {sizes} from '@theme/metrics';

interface SortChipsProps {
  sortOrder: HotelSortOrder;
  onChange(sortOrder: HotelSortOrder): void;
}

export function SortChips({sortOrder, onChange}: SortChipsProps) {
  const {t} = useTranslation();

  return (
    <Box marginVertical="xs" style={styles.edgeToEdge}>
      <ChipRow>
        {HOTEL_SORT_ORDERS.map(order => (
          <Chip
            key={order}
            label={t(`hotels.sort.${order}`)}
            isSelected={order === sortOrder}
            onPress={() => onChange(order)}
          />
        ))}
      </ChipRow>
    </Box>
  );
}

const styles = StyleSheet.create({edgeToEdge: {marginHorizontal: -sizes.screenGutter}});
