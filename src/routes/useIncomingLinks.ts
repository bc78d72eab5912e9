import {type NavigationContainerRef, StackActions} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';

import {parseLocationLink} from '@domain/Search/parseLocationLink';
import {useContainer} from '@hooks/useContainer';
import type {StackParams} from '@screens/screenParams';

/** Opens the Place sheet or Search for each geo: link that the system hands to the app. */
export function useIncomingLinks(navigation: NavigationContainerRef<StackParams> | null): void {
  const {linkStore, mapPackStore, navigationStore, toastStore, i18n} = useContainer();
  const {pendingUrl, setPendingUrl} = useStore(linkStore);

  useEffect(() => {
    if (!navigation || pendingUrl === null) {
      return;
    }
    setPendingUrl(null);
    const {showToast} = toastStore.getState();
    const {pack} = mapPackStore.getState();
    const link = parseLocationLink(pendingUrl);

    if (navigationStore.getState().session) {
      showToast({message: i18n.t('common.linkDuringGuidance')});
    } else if (link?.type === 'query') {
      navigation.navigate('Search', {query: link.query, biasPosition: link.biasPosition});
    } else if (link && pack) {
      const address = pack.searchService.reverseGeocode(link.position);
      const place = {...address, name: link.label ?? address.name};
      navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Map', params: {place}}));
    } else {
      showToast({message: i18n.t('common.linkWithoutLocation'), tone: 'danger'});
    }
  }, [navigation, pendingUrl, setPendingUrl, mapPackStore, navigationStore, toastStore, i18n]);
}
