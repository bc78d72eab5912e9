import type {ComponentType} from 'react';

import type {Billing} from './billing';
import type {
  AppStateService,
  ClipboardService,
  ConnectivityService,
  DeviceService,
  KeepAwakeService,
  LinkService,
  SharingService,
} from './device';
import type {
  BackgroundTaskService,
  CompassService,
  LocationService,
  PermissionService,
} from './location';
import type {MapRenderer} from './mapView';
import type {PackDatabaseService} from './packDatabase';
import type {PackFileService} from './packFiles';
import type {HotelSource, TransitSource} from './sources';
import type {SpeechService} from './speech';
import type {SecureStorage, StorageService} from './storage';
import type {DatePickerProps, WebViewProps} from './views';

/** Everything that touches the device or the network. An entry point passes it to `App`. */
export interface Services {
  appState: AppStateService;
  backgroundTask: BackgroundTaskService;
  billing: Billing;
  clipboard: ClipboardService;
  compass: CompassService;
  connectivity: ConnectivityService;
  device: DeviceService;
  hotelSource: HotelSource;
  keepAwake: KeepAwakeService;
  links: LinkService;
  location: LocationService;
  mapRenderer: MapRenderer;
  packDatabase: PackDatabaseService;
  packFiles: PackFileService;
  permissions: PermissionService;
  secureStorage: SecureStorage;
  sharing: SharingService;
  speech: SpeechService;
  storage: StorageService;
  transitSource: TransitSource;
  DatePicker: ComponentType<DatePickerProps>;
  WebView: ComponentType<WebViewProps>;
}
