import {useTranslation} from 'react-i18next';

import {sizes} from '@theme/metrics';

import {PressableBox} from '../PressableBox/PressableBox';
import {SheetHandle} from '../Sheet/draggableSheet';

const BUTTON_WIDTH = 96;

/** The alternative to dragging a sheet. Its touch target overlaps the top of the header. */
export function SheetHandleButton({isExpanded, onPress}: {isExpanded: boolean; onPress(): void}) {
  const {t} = useTranslation();

  return (
    <PressableBox
      aria-label={t(isExpanded ? 'common.sheet.collapse' : 'common.sheet.expand')}
      onPress={onPress}
      position="absolute"
      top={0}
      alignSelf="center"
      width={BUTTON_WIDTH}
      height={sizes.touchTarget}>
      <SheetHandle />
    </PressableBox>
  );
}
