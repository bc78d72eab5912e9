import type {upgrade as english} from '../en/upgrade';

export const upgrade: typeof english = {
  productName: 'Baqueano Avanzado',
  title: 'Llegá más lejos',
  subtitle: 'Tres maneras más de llegar',
  ownedTitle: 'Todo desbloqueado',
  ownedSubtitle: 'Gracias por apoyar a Baqueano',
  features: {
    voice: {
      title: 'Guía por voz',
      description: 'Escuchá cada giro, aun sin señal',
    },
    tracks: {
      title: 'Recorridos ilimitados',
      description: 'Guardá más de {{limit}} recorridos',
    },
    transit: {
      title: 'Viajes en Subte y tren',
      description: 'Con todas las combinaciones',
    },
  },
  alwaysFree: 'Siempre gratis',
  free: {
    map: 'Mapa',
    search: 'Búsqueda',
    bookmarks: 'Marcadores',
    routes: 'Rutas',
  },
  purchase: 'Comprar',
  restore: 'Restaurar compra',
  results: {
    not_found: 'No se encontró ninguna compra',
    unavailable: 'La tienda no está disponible. Probá más tarde.',
  },
  readFailed: 'No se pudo verificar tu compra. Restaurala desde Ajustes.',
};
