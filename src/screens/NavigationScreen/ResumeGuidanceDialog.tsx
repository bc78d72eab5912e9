import {type NavigationProp, useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {Dialog} from '@components';
import {useContainer} from '@hooks/useContainer';
import {getPlaceTitle} from '@i18n/placeText';

import type {StackParams} from '../screenParams';

export function ResumeGuidanceDialog() {
  const {t} = useTranslation();
  const navigation = useNavigation<NavigationProp<StackParams>>();
  const {navigationStore} = useContainer();
  const guidance = useStore(navigationStore, state => state.interruptedGuidance);
  const {resumeGuidance, discardInterruptedGuidance} = navigationStore.getState();
  // Dismissing keeps the saved trip, which is offered again on the next launch.
  const [isDismissed, setIsDismissed] = useState(false);
  const resume = useMutation({
    mutationFn: resumeGuidance,
    onSuccess: () => navigation.navigate('Navigation'),
  });

  // Android can recreate the activity while guidance continues in the same process.
  useEffect(() => {
    if (navigationStore.getState().session) {
      navigation.navigate('Navigation');
    }
  }, [navigation, navigationStore]);

  if (guidance === null || isDismissed) {
    return null;
  }
  const destination = getPlaceTitle(guidance.destination, t);
  return (
    <Dialog
      icon="navigation"
      title={t('navigation.resume.title')}
      message={t(resume.isError ? 'navigation.resume.failed' : 'navigation.resume.message', {
        destination,
      })}
      actions={[
        {
          label: t(resume.isError ? 'common.retry' : 'navigation.resume.confirm'),
          isLoading: resume.isPending,
          onPress: () => resume.mutate(guidance),
        },
        {
          label: t('navigation.resume.cancel'),
          variant: 'text',
          disabled: resume.isPending,
          onPress: discardInterruptedGuidance,
        },
      ]}
      onDismiss={() => setIsDismissed(!resume.isPending)}
    />
  );
}
