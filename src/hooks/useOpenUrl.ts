import {useTranslation} from 'react-i18next';

import {useServices} from './useServices';
import {useToast} from './useToast';

/** Returns a function that opens a URL in another app, or says that no app can. */
export function useOpenUrl() {
  const {t} = useTranslation();
  const {links} = useServices();
  const showToast = useToast();

  return (url: string) =>
    links.openUrl(url).catch(() => showToast({message: t('common.linkFailed'), tone: 'danger'}));
}
