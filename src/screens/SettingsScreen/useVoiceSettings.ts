import {useMutation, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useIsFeatureLocked} from '@domain/Entitlement/useCases/useIsFeatureLocked';
import {useLanguage} from '@hooks/useLanguage';
import {useServices} from '@hooks/useServices';
import {useSettings} from '@hooks/useSettings';
import {useToast} from '@hooks/useToast';

export function useVoiceSettings() {
  const {t} = useTranslation();
  const {speech} = useServices();
  const {settings, updateSettings} = useSettings();
  const language = useLanguage();
  const showToast = useToast();

  const offlineVoice = useQuery({
    queryKey: ['offline-voice', language],
    queryFn: () => speech.hasOfflineVoice(language),
    // The user may install a voice at any time.
    staleTime: 0,
  });

  const voiceTest = useMutation({
    mutationFn: () => speech.speakText(t('settings.voice.sample'), language),
    onError: () => showToast({message: t('settings.voice.failed'), tone: 'danger'}),
    onSettled: () => offlineVoice.refetch(),
  });

  return {
    isLocked: useIsFeatureLocked({name: 'voice_guidance'}),
    isEnabled: settings.voice,
    isOfflineVoiceMissing: offlineVoice.data === false || offlineVoice.isError,
    setEnabled: (voice: boolean) => updateSettings({voice}),
    testVoice: () => voiceTest.mutate(),
  };
}
