import {useTranslation} from 'react-i18next';

import {useScaledWindowSize} from '@hooks/useScaledWindowSize';
import {PACK_FILE_NAMES} from '@infra/packManifest';

import {Icon} from '../Icon/Icon';
import {Row} from '../Row/Row';
import {Spinner} from '../Spinner/Spinner';
import {Text} from '../Text/Text';

/** In a narrower window, at 100% text, the parts form two columns. */
const SINGLE_LINE_MIN_WIDTH = 360;

const PACK_PARTS = [
  {name: 'map', pathPrefix: PACK_FILE_NAMES.tiles},
  {name: 'search', pathPrefix: PACK_FILE_NAMES.search},
  {name: 'roads', pathPrefix: PACK_FILE_NAMES.routing},
  {name: 'transit', pathPrefix: 'transit/'},
] as const;

interface PackPartChecklistProps {
  /** Undefined before the install starts. */
  pendingPaths: string[] | undefined;
}

export function PackPartChecklist({pendingPaths}: PackPartChecklistProps) {
  const {t} = useTranslation();
  const {width} = useScaledWindowSize();
  const partMinWidth = width < SINGLE_LINE_MIN_WIDTH ? '48%' : 0;

  function renderStatus(pathPrefix: string) {
    if (pendingPaths?.[0]?.startsWith(pathPrefix)) {
      return <Spinner />;
    }
    const isVerified = pendingPaths?.every(path => !path.startsWith(pathPrefix));
    return isVerified ? (
      <Icon name="check-circle" color="success" size={20} />
    ) : (
      <Icon name="radio-button-unchecked" color="outline" size={20} />
    );
  }

  return (
    <Row flexWrap="wrap" justifyContent="space-between" gap="xs">
      {PACK_PARTS.map(({name, pathPrefix}) => (
        <Row key={name} gap="xs" minWidth={partMinWidth}>
          {renderStatus(pathPrefix)}
          <Text variant="label">{t(`mapPack.parts.${name}`)}</Text>
        </Row>
      ))}
    </Row>
  );
}
