import type {explore as english} from '../en/explore';

export const explore: typeof english = {
  title: 'Explorar',
  worksOffline: 'Anda sin señal',
  tabs: {
    guide: 'Guía',
    wiki: 'Wiki',
    pois: 'Lugares',
  },
  filter: {
    guide: 'Filtrar destinos',
    wiki: 'Filtrar temas',
  },
  youAreHere: 'Estás acá',
  acrossArgentina: 'Por toda la Argentina',
  noMatchTitle: 'Ningún artículo coincide',
  noMatchMessage: 'Probá con un lugar, una actividad o una palabra más corta.',
  article: {
    guide: 'Guía de viaje',
    wiki: 'Wiki de viaje',
    readingTime: '{{minutes}} min de lectura',
    places: 'Lugares de este artículo',
    placeCount_one: '{{count}} lugar',
    placeCount_other: '{{count}} lugares',
    missing: 'Este artículo no está en tu mapa',
    missingMessage: 'Volvé y elegí otro.',
  },
  showOnMap: 'Ver mapa',
  pois: {
    capital: 'Buenos Aires',
    nearMe: 'Cerca de mí',
    chooseCity: 'Elegí una ciudad',
    changeCity: '{{name}}, elegir una ciudad',
    searchCity: 'Buscar localidad',
    noCity: 'Ninguna localidad se llama así',
    noCityMessage: 'Revisá cómo se escribe o probá con una ciudad cercana.',
    emptyTitle: 'No hay nada mapeado en esta categoría',
    emptyMessage: 'Elegí otra categoría.',
  },
};
