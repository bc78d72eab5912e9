import type {PoiGroup} from '@types';

interface PoiGroupColors {
  /** Fill behind a white icon. */
  disc: string;
  /** Label colour on the day map. */
  day: string;
  /** Label colour on the night map. */
  night: string;
}

export const poiColors: Record<PoiGroup, PoiGroupColors> = {
  sights: {disc: '#9350C4', day: '#7436A3', night: '#D0A8F0'},
  transport: {disc: '#14808C', day: '#0B616B', night: '#6FD0DA'},
  nature: {disc: '#37904A', day: '#22622F', night: '#8AD49A'},
  fuel: {disc: '#5A6F88', day: '#43566D', night: '#B2C4DA'},
  health: {disc: '#D8474B', day: '#A8272B', night: '#F7A0A0'},
  food: {disc: '#DC6F14', day: '#914506', night: '#F7B677'},
  lodging: {disc: '#CB4A8C', day: '#9E2865', night: '#F3A2CB'},
  shopping: {disc: '#B07F05', day: '#735304', night: '#E8C669'},
  civic: {disc: '#85796A', day: '#5F5548', night: '#CDC3B5'},
  motoring: {disc: '#5A6F88', day: '#43566D', night: '#B2C4DA'},
};
