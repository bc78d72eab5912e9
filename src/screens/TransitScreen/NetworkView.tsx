import {useTranslation} from 'react-i18next';

import {Box, IconButton} from '@components';
import type {CityTransit} from '@domain/Transit/transitTypes';
import {useSidePanelWidth} from '@hooks/useSidePanelWidth';
import {spacing} from '@theme/metrics';
import type {Schematic} from '@types';

import {PlannerCard} from './PlannerCard';
import {RefreshPrompt} from './RefreshPrompt';
import {SchematicView} from './schematic/SchematicView';
import {LinesSheet} from './sheets/LinesSheet';
import {StationPickerSheet} from './sheets/StationPickerSheet';
import {StationSheet} from './sheets/StationSheet';
import type {TransitScreenState} from './useTransitScreen';

/** Holds the floating buttons. With large text on a small phone, the planner scrolls instead. */
const MIN_DIAGRAM_HEIGHT = 124;

interface NetworkViewProps {
  transit: CityTransit;
  schematic: Schematic;
  screen: TransitScreenState;
}

/** The diagram, with the planner below it or, in landscape, over its left corner. */
export function NetworkView({transit, schematic, screen}: NetworkViewProps) {
  const {t} = useTranslation();
  const sideWidth = useSidePanelWidth();
  const {index} = transit;
  const {sheet, ends} = screen;
  const sheetStation = sheet?.kind === 'station' && index.findStation(sheet.stationId);

  return (
    <>
      <RefreshPrompt transit={transit} />
      <Box flex={1} overflow="hidden">
        <Box flex={1} minHeight={MIN_DIAGRAM_HEIGHT}>
          <SchematicView
            key={schematic.mode}
            schematic={schematic}
            index={index}
            fromStationId={ends.from?.id}
            toStationId={ends.to?.id}
            revealedStationId={screen.lastChosenId}
            onPressStation={stationId => screen.openSheet({kind: 'station', stationId})}
          />
          <IconButton
            variant="floating"
            icon="format-list-bulleted"
            color="primary"
            label={t('transit.line.listTitle')}
            onPress={() => screen.openSheet({kind: 'lines'})}
            position="absolute"
            top={spacing.sm}
            right={spacing.lg}
          />
        </Box>
        <Box
          position={sideWidth ? 'absolute' : 'relative'}
          bottom={0}
          flexShrink={1}
          maxHeight="100%"
          width={sideWidth || '100%'}
          backgroundColor={sideWidth ? 'transparent' : 'surface'}>
          <PlannerCard index={index} screen={screen} />
        </Box>
      </Box>
      {sheetStation && <StationSheet index={index} station={sheetStation} screen={screen} />}
      {sheet?.kind === 'lines' && (
        <LinesSheet
          index={index}
          mode={schematic.mode}
          onSelect={screen.openLine}
          onClose={screen.closeSheet}
        />
      )}
      {sheet?.kind === 'picker' && (
        <StationPickerSheet
          title={t(`transit.picker.${sheet.end}`)}
          index={index}
          mode={schematic.mode}
          onSelect={station => screen.chooseStation(sheet.end, station)}
          onClose={screen.closeSheet}
        />
      )}
    </>
  );
}
