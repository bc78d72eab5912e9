import type {search as english} from '../en/search';

export const search: typeof english = {
  placeholder: 'Lugar, dirección o esquina',
  shortPlaceholder: 'Buscar',
  groups: {
    address: 'Direcciones',
    place: 'Lugares',
    poi: 'Puntos de interés',
    station: 'Estaciones',
    bookmark: 'Marcadores',
  },
  noResults: 'Sin resultados en la Argentina',
  noResultsHint: 'Revisá cómo lo escribiste o probá con menos palabras.',
  showOnMap: 'Ver en el mapa',
  nearby: 'Cerca',
  // Each label is also the text that its shortcut searches for.
  shortcuts: {
    fuel: 'Nafta',
    restaurant: 'Comida',
    hotel: 'Hoteles',
    atm: 'Cajero',
    pharmacy: 'Farmacia',
    hospital: 'Hospital',
    supermarket: 'Súper',
    parking: 'Cochera',
  },
  recent: 'Búsquedas recientes',
  clear: 'Borrar',
  clearRecent: 'Borrar las búsquedas recientes',
  examples: 'Cómo buscar',
  exampleKinds: {
    address: 'Calle y altura',
    intersection: 'Una esquina',
    milestone: 'Un kilómetro de una ruta',
    coordinates: 'Coordenadas o un enlace de mapa',
  },
  myLocation: 'Mi ubicación',
  chooseOnMap: 'Elegir en el mapa',
};
