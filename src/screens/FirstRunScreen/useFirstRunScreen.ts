import {useMapPack} from '@domain/MapPack/useCases/useMapPack';
import {useContainer} from '@hooks/useContainer';
import {useSettings} from '@hooks/useSettings';

export function useFirstRunScreen() {
  const {locationStore} = useContainer();
  const {settings, updateSettings} = useSettings();
  const {state, activity, failure, loadPack} = useMapPack();
  const completeFirstRun = () => updateSettings({firstRunCompleted: true});

  return {
    packProblem: activity === 'idle' && (state === 'missing' || state === 'corrupt') ? state : null,
    // A damaged file is the problem itself, so it needs no second message.
    hasInstallError: failure !== null && failure.code !== 'damaged_file',
    // A new download is no alternative to Retry when the space or the connection is what failed.
    canOfferDownload: failure?.code !== 'insufficient_space' && failure?.code !== 'download_failed',
    isAskingForLocation: !settings.firstRunCompleted,
    checkPackAgain: loadPack,
    skipLocation: completeFirstRun,
    allowLocation: () => locationStore.getState().requestPermission().finally(completeFirstRun),
  };
}
