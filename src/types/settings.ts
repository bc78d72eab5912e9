import type {AvoidOption} from './route';

export type Units = 'metric' | 'imperial';
export type Language = 'es' | 'en';
export type ColorScheme = 'light' | 'dark';

export interface MapLayerVisibility {
  streets: boolean;
  transit: boolean;
  pois: boolean;
}

export interface Settings {
  units: Units;
  voice: boolean;
  language: Language | 'system';
  theme: ColorScheme | 'system';
  batteryNoticeSeen: boolean;
  firstRunCompleted: boolean;
  avoid: AvoidOption[];
  mapLayers: MapLayerVisibility;
}
