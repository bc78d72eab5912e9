import {useTranslation} from 'react-i18next';

import {Box} from '../Box/Box';
import {IconButton} from '../IconButton/IconButton';
import {Row} from '../Row/Row';
import {TitleBlock} from '../TitleBlock/TitleBlock';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose(): void;
}

export function SheetHeader({title, subtitle, onClose}: SheetHeaderProps) {
  const {t} = useTranslation();

  return (
    <Row gap="sm" paddingLeft="lg" paddingRight="md">
      <TitleBlock title={title} subtitle={subtitle} />
      <Box alignSelf="flex-start">
        <IconButton variant="muted" icon="close" label={t('common.close')} onPress={onClose} />
      </Box>
    </Row>
  );
}
