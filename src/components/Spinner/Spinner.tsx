import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {useAppTheme} from '@hooks/useAppTheme';
import type {ThemeColor} from '@theme/theme';

interface SpinnerProps {
  color?: ThemeColor;
  size?: 'small' | 'large';
}

export function Spinner({color = 'primary', size = 'small'}: SpinnerProps) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} size={size} />;
}
