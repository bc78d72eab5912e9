import {useTranslation} from 'react-i18next';

import {EmptyState} from '../EmptyState/EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry(): void;
}

export function ErrorState({title, message, onRetry}: ErrorStateProps) {
  const {t} = useTranslation();

  return (
    <EmptyState
      icon="error-outline"
      tone="danger"
      title={title ?? t('common.errorTitle')}
      message={message ?? t('common.errorMessage')}
      action={{label: t('common.retry'), icon: 'refresh', onPress: () => onRetry()}}
    />
  );
}
