import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {CompositeScreenProps, NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Bookmark, LatLon, Place, Track} from '@types';

export interface PlaceList {
  title: string;
  places: Place[];
}

export type TransitStackParams = {
  TransitHome: undefined;
  TransitTrip: {cityId: string; fromStationId: string; toStationId: string};
  TransitLine: {cityId: string; lineId: string};
};

export type TrackerStackParams = {
  TrackerHome: undefined;
  Tracks: undefined;
};

export type TabParams = {
  /** `place` opens the Place sheet. `pins` shows a titled set of places, such as an article's. */
  Map: {place?: Place; pins?: PlaceList} | undefined;
  Transit: NavigatorScreenParams<TransitStackParams> | undefined;
  Tracker: NavigatorScreenParams<TrackerStackParams> | undefined;
  Explore: undefined;
  Bookmarks: undefined;
};

/** The root stack, whose screens cover the tab bar. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** With `waypointIndex`, a result returns to the Route planner instead of opening the map. */
  Search:
    | {query?: string; biasPosition?: LatLon; waypointIndex?: number; waypointPosition?: LatLon}
    | undefined;
  /** Returns the position under a crosshair to the Route planner. */
  PinPicker: {waypointIndex: number; initialPosition?: LatLon};
  RoutePlanner: {
    destination?: Place;
    pickedWaypoint?: {waypointIndex: number; place: Place | 'current_location'};
  };
  Navigation: undefined;
  TrackDetail: {track: Track};
  /** The notice as reread from Settings. */
  BatteryNotice: undefined;
  ImportExport: undefined;
  Article: {articleId: string};
  Hotels: {place: Place};
  Booking: {hotelName: string; url: string};
  BookmarkEditor: {bookmark: Bookmark} | {place: Place};
  Settings: undefined;
  MapPack: undefined;
  About: undefined;
  Upgrade: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

export type TransitStackScreenProps<Name extends keyof TransitStackParams> = CompositeScreenProps<
  NativeStackScreenProps<TransitStackParams, Name>,
  TabScreenProps<'Transit'>
>;

export type TrackerStackScreenProps<Name extends keyof TrackerStackParams> = CompositeScreenProps<
  NativeStackScreenProps<TrackerStackParams, Name>,
  TabScreenProps<'Tracker'>
>;
