import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {Icon, ModalSheet} from '@components';
import {getBranches} from '@domain/Transit/branches';
import {getLineTitle} from '@i18n/transitText';
import type {TransitIndex} from '@infra/transit/TransitIndex';
import type {TransitLine, TransitMode} from '@types';

import {BadgeListRow} from './BadgeListRow';

interface LinesSheetProps {
  index: TransitIndex;
  mode: TransitMode;
  onSelect(line: TransitLine): void;
  onClose(): void;
}

export function LinesSheet({index, mode, onSelect, onClose}: LinesSheetProps) {
  const {t} = useTranslation();

  function renderLine(line: TransitLine, rowIndex: number) {
    const branches = getBranches(index, line);
    const count = branches.length;
    return (
      <BadgeListRow
        key={line.id}
        lines={[line]}
        title={getLineTitle(line, t)}
        subtitle={count === 1 ? branches[0].name : t('transit.line.branchCount', {count})}
        trailing={<Icon name="chevron-right" color="textSecondary" />}
        hasDivider={rowIndex > 0}
        onPress={() => onSelect(line)}
      />
    );
  }

  return (
    <ModalSheet title={t('transit.line.listTitle')} onClose={onClose}>
      <ScrollView>{index.lines.filter(line => line.mode === mode).map(renderLine)}</ScrollView>
    </ModalSheet>
  );
}
