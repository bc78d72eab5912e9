import type {PropsWithChildren} from 'react';
import {ScrollView} from 'react-native';

import {Box} from '../Box/Box';
import {Row} from '../Row/Row';

/** Chips in one line that scrolls from edge to edge of the screen. */
export function ChipRow({children}: PropsWithChildren) {
  return (
    <Box>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row gap="sm" paddingHorizontal="lg">
          {children}
        </Row>
      </ScrollView>
    </Box>
  );
}
