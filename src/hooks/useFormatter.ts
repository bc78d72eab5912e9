import {createFormatter, type Formatter} from '@i18n/formatter';

import {useLanguage} from './useLanguage';
import {useSettings} from './useSettings';

// Shared by all components, because each formatter caches its Intl objects.
const formatters = {
  en: {metric: createFormatter('en', 'metric'), imperial: createFormatter('en', 'imperial')},
  es: {metric: createFormatter('es', 'metric'), imperial: createFormatter('es', 'imperial')},
};

export function useFormatter(): Formatter {
  const language = useLanguage();
  const {settings} = useSettings();
  return formatters[language][settings.units];
}
