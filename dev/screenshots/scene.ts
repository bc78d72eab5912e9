import type {AppPage, AppPageOptions} from '../browser/appPage';

/** One screen in one state. */
export interface Scene {
  /** Kebab-case, starting with the feature's name. */
  name: string;
  setup?: AppPageOptions;
  /** Drives the app from its launch to the state to capture, in the language of `app.t`. */
  reachState?(app: AppPage): Promise<unknown>;
}
