import {useContainer} from './useContainer';

/** Returns `showToast`. */
export function useToast() {
  return useContainer().toastStore.getState().showToast;
}
