import type {ComponentType} from 'react';

// PLACEHOLDER
export interface MapRenderer {
  MapView: ComponentType;
}
