import type {AppPage} from '../../browser/appPage';
import type {Scene} from '../scene';
import {createQueryStatusScenes} from './queryStatusScenes';

async function openSection(app: AppPage, section: 'guide' | 'wiki' | 'pois'): Promise<void> {
  await app.openTab(app.t('common.tabs.Explore'));
  await app.getControl('radio', app.t(`explore.tabs.${section}`)).click();
}

async function openCityPicker(app: AppPage): Promise<void> {
  await openSection(app, 'pois');
  await app.pressButton(new RegExp(app.t('explore.pois.nearMe')));
}

async function openArticle(app: AppPage): Promise<void> {
  await openSection(app, 'guide');
  await app.pressButton('Buenos Aires');
}

async function openHotels(app: AppPage): Promise<void> {
  await openArticle(app);
  await app.pressButton(app.t('hotels.title'));
}

async function openBooking(app: AppPage): Promise<void> {
  await openHotels(app);
  await app.pressButton(app.t('hotels.bookNamed', {name: 'Hotel Centro'}));
}

export const exploreScenes: Scene[] = [
  {name: 'explore-guide', reachState: app => openSection(app, 'guide')},
  ...createQueryStatusScenes('articles', {
    name: 'explore-guide',
    reachState: app => openSection(app, 'guide'),
  }),
  {name: 'explore-wiki', reachState: app => openSection(app, 'wiki')},
  {
    name: 'explore-no-match',
    async reachState(app) {
      await openSection(app, 'wiki');
      await app.fillField(app.t('explore.filter.wiki'), 'cricket');
    },
  },
  {name: 'explore-pois', reachState: app => openSection(app, 'pois')},
  {
    name: 'explore-pois-no-location',
    setup: {conditions: {permission: 'denied'}},
    reachState: app => openSection(app, 'pois'),
  },
  ...createQueryStatusScenes('search', {
    name: 'explore-pois',
    reachState: app => openSection(app, 'pois'),
  }),
  {name: 'explore-city-picker', reachState: openCityPicker},
  {
    name: 'explore-city-no-match',
    async reachState(app) {
      await openCityPicker(app);
      await app.fillField(app.t('explore.pois.searchCity'), 'Zzyzx');
    },
  },
  {name: 'explore-article', reachState: openArticle},
  {
    name: 'explore-article-places',
    async reachState(app) {
      await openArticle(app);
      await app.page
        .getByText(app.t('explore.article.places'))
        .evaluate(heading => heading.scrollIntoView({block: 'center'}));
    },
  },
  {
    name: 'explore-article-missing',
    async reachState(app) {
      await openSection(app, 'guide');
      await app.page.evaluate(
        'void (appContainer.mapPackStore.getState().pack.articleService.getArticle = () => null)',
      );
      await app.pressButton('Buenos Aires');
    },
  },
  {name: 'hotels-offers', reachState: openHotels},
  {
    name: 'hotels-guests',
    async reachState(app) {
      await openHotels(app);
      await app.pressButton(new RegExp(app.t('hotels.guests')));
    },
  },
  {name: 'hotels-offline', setup: {conditions: {isOnline: false}}, reachState: openHotels},
  {
    name: 'hotels-still-offline',
    setup: {conditions: {isOnline: false}},
    async reachState(app) {
      await openHotels(app);
      await app.pressButton(app.t('common.retry'));
    },
  },
  {name: 'hotels-loading', setup: {conditions: {hotelOutcome: 'timeout'}}, reachState: openHotels},
  {name: 'hotels-empty', setup: {conditions: {hotelOutcome: 'empty'}}, reachState: openHotels},
  {
    name: 'hotels-unavailable',
    setup: {conditions: {hotelOutcome: 'unavailable'}},
    reachState: openHotels,
  },
  {name: 'hotels-booking', reachState: openBooking},
  {
    name: 'hotels-booking-insecure',
    setup: {conditions: {hotelOutcome: 'insecure'}},
    reachState: openBooking,
  },
  {
    name: 'hotels-booking-failed',
    setup: {conditions: {isWebPageFailing: true}},
    reachState: openBooking,
  },
];
