import type {tracker as english} from '../en/tracker';

export const tracker: typeof english = {
  activities: {walk: 'Caminar', run: 'Correr', cycle: 'Bici', other: 'Otra'},
  defaultNames: {
    walk: {
      morning: 'Caminata de mañana',
      afternoon: 'Caminata de tarde',
      night: 'Caminata de noche',
    },
    run: {morning: 'Carrera de mañana', afternoon: 'Carrera de tarde', night: 'Carrera de noche'},
    cycle: {
      morning: 'Pedaleada de mañana',
      afternoon: 'Pedaleada de tarde',
      night: 'Pedaleada de noche',
    },
    other: {
      morning: 'Recorrido de mañana',
      afternoon: 'Recorrido de tarde',
      night: 'Recorrido de noche',
    },
  },
  title: 'Grabar un recorrido',
  start: 'Empezar',
  pause: 'Pausar',
  resume: 'Reanudar',
  stop: 'Terminar',
  saveTrack: 'Guardar recorrido',
  showWholeTrack: 'Mostrar todo el recorrido',
  statuses: {
    off: 'Sin GPS',
    searching: 'Buscando…',
    weak: 'GPS débil',
    ready: 'GPS listo',
    recording: 'Grabando',
    paused: 'En pausa',
  },
  freeTracks: 'Usaste {{used}} de {{limit}} recorridos gratis',
  freeLimitReached: 'Ya usaste tus {{limit}} recorridos gratis. Mejorá la app para grabar más.',
  nothingRecorded: 'No se registró movimiento, así que no hay recorrido para guardar',
  stats: {
    elapsed: 'Tiempo total',
    distance: 'Distancia',
    speed: 'Velocidad',
    average: 'Promedio',
    pace: 'Ritmo',
    movingTime: 'En marcha',
  },
  notification: {
    titles: {
      walk: 'Grabando tu caminata',
      run: 'Grabando tu carrera',
      cycle: 'Grabando tu pedaleada',
      other: 'Grabando tu recorrido',
    },
    description: 'El GPS está encendido. Abrí Baqueano para pausar o terminar.',
  },
  writeError: {
    title: 'Los puntos nuevos no se están guardando',
    message: 'Liberá espacio y no cierres Baqueano. Se van a guardar apenas haya lugar.',
  },
  stopDialog: {
    title: '¿Terminar el recorrido?',
    message: 'Un recorrido terminado no se puede continuar. Para un descanso, usá Pausar.',
    cancel: 'Seguir',
  },
  interrupted: {
    title: 'Tu recorrido se interrumpió',
    message: 'Baqueano se cerró antes de que terminaras. Todo lo grabado hasta ahí está a salvo.',
  },
  battery: {
    title: 'Uso de batería',
    warningTitle: 'Grabar puede agotar la batería',
    warningMessage:
      'El GPS continuo consume mucho. Para una salida larga, cargá el teléfono antes y llevá una batería externa.',
    background: {
      title: 'El GPS sigue en segundo plano',
      message:
        'Baqueano sigue grabando con la pantalla bloqueada o mientras usás otras apps. El teléfono lo avisa todo el tiempo.',
    },
    pause: {
      title: 'Pausar lo apaga',
      message:
        'Al pausar o terminar, la grabación deja de usar el GPS. Si estás navegando, la guía continúa.',
    },
    settings: {
      title: 'Revisá los ajustes de batería',
      android:
        'El ahorro de energía puede cortar un recorrido. En los ajustes de Baqueano del teléfono, poné Batería en Sin restricciones y apagá el Ahorro de batería mientras grabás.',
      ios: 'Dejá activada la Ubicación exacta y apagá el modo Ahorrar batería mientras grabás. Cerrar Baqueano desde el selector de apps interrumpe el recorrido.',
      open: 'Abrir ajustes del teléfono',
      openFailed: 'No se pudieron abrir los ajustes del teléfono',
    },
    accept: 'Entendido, empezar',
  },
  list: {
    title: 'Recorridos',
    thisWeek: 'Esta semana',
    lastWeek: 'La semana pasada',
    today: 'Hoy',
    trackCount_one: '{{count}} recorrido',
    trackCount_other: '{{count}} recorridos',
    emptyTitle: 'Todavía no hay recorridos',
    emptyMessage:
      'Grabá una caminata, una carrera o una pedaleada, o importá un archivo GPX o KML.',
    recordingMessage: 'El que estás grabando va a aparecer acá cuando lo termines.',
    showRecording: 'Ver la grabación',
    deleted: 'Recorrido eliminado',
  },
  detail: {
    rename: 'Cambiar el nombre',
    name: 'Nombre',
    nameRequired: 'Escribí un nombre',
    nameTooLong: 'Usá hasta {{limit}} caracteres',
    delete: 'Eliminar recorrido',
    share: 'Compartir como GPX',
    topSpeed: 'Máx. {{speed}}',
    chartLabel: 'Velocidad a lo largo del recorrido, de {{minimum}} a {{maximum}}',
    splits: 'Parciales',
    paceUnit: 'min por {{unit}}',
    fastest: 'Mejor',
    averagePace: 'Ritmo promedio',
    averageSpeed: 'Velocidad promedio',
    noTimesTitle: 'Este recorrido no tiene tiempos',
    noTimesMessage: 'Tiene trazado y distancia, pero no velocidad ni parciales.',
  },
  importExport: {
    importTitle: 'Importar',
    importMessage:
      'Traé lugares y recorridos de Wikiloc, Strava, Garmin, Google Earth y otras apps.',
    limit: 'GPX, KML o KMZ, hasta {{size}}',
    chooseFile: 'Elegir un archivo',
    importing: 'Importando {{name}}',
    exportTitle: 'Exportar',
    exportMessage:
      'Guardá todos tus marcadores y recorridos en un archivo GPX. Los recorridos no entran en la copia en la nube del teléfono: exportalos antes de cambiarlo.',
    bookmarkCount_one: '{{count}} marcador',
    bookmarkCount_other: '{{count}} marcadores',
    nothingToExport: 'Todavía no hay nada para exportar',
    exportAll: 'Exportar todo en GPX',
    exportFailed: 'No se pudo exportar. Liberá espacio y probá de nuevo.',
    summary: {
      added: 'Importación completa',
      nothingAdded: 'Nada nuevo para agregar',
      bookmarks: 'Marcadores agregados',
      tracks: 'Recorridos agregados',
      duplicates: 'Ya guardados',
      duplicatesDetail: 'No se agregaron de nuevo',
      skipped: 'Omitidos',
      skippedDetail: 'Sin coordenadas válidas, o no son puntos ni líneas',
      shortened: 'Acortados',
      shortenedDetail: 'Nombres de más de {{nameLimit}} caracteres o notas de más de {{noteLimit}}',
    },
    failed: 'No se importó nada',
    errors: {
      empty_file: 'El archivo está vacío. Descargalo o exportalo de nuevo.',
      file_too_large: 'El archivo supera el límite de {{size}}. Exportalo en partes más chicas.',
      invalid_encoding:
        'La codificación del texto es incorrecta o no es compatible. Guardá el archivo como UTF-8.',
      malformed_archive: 'El KMZ está dañado o incompleto. Descargalo de nuevo.',
      malformed_xml:
        'El XML del archivo está dañado o incompleto. Descargalo o exportalo de nuevo.',
      missing_document: 'No hay ningún KML ni GPX dentro de este archivo comprimido.',
      too_many_entries:
        'El archivo tiene más de {{entryLimit}} lugares y recorridos. Exportalo en partes más chicas.',
      unreadable_file:
        'No se pudo abrir el archivo. Si está en la nube, descargalo primero al teléfono.',
      unsupported_format: 'No es un archivo GPX, KML ni KMZ.',
      unzipped_too_large:
        'Descomprimido, el archivo supera el límite de {{size}}. Exportalo en partes más chicas.',
      storage_write_failed: 'No hay lugar en el teléfono. Liberá espacio y probá de nuevo.',
    },
  },
};
