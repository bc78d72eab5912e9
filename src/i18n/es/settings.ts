import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  general: 'General',
  units: {
    label: 'Unidades',
    metric: 'Kilómetros',
    imperial: 'Millas',
  },
  language: {
    label: 'Idioma',
    system: 'Automático',
    es: 'Español',
    en: 'English',
  },
  theme: {
    label: 'Tema',
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
  voice: {
    section: 'Voz',
    label: 'Guía por voz',
    description: 'Anuncia cada giro',
    locked: 'Parte de Baqueano Avanzado',
    test: 'Probar la voz',
    testDescription: 'Escuchá cómo suena la guía',
    sample: 'La guía por voz está lista. Buen viaje.',
    failed: 'El motor de voz del teléfono no respondió',
    missingTitle: 'No hay una voz sin conexión instalada',
    missingMessage:
      'Descargá una voz en español en los ajustes de texto a voz del teléfono, o la guía quedará muda sin señal.',
  },
  data: 'Mapa y datos',
  importExport: 'Importar y exportar',
  importExportDescription: 'Archivos GPX, KML y KMZ',
  battery: 'Uso de batería',
  batteryDescription: 'El GPS en segundo plano',
  upgrade: 'Pasate a Avanzado',
  upgradeDescription: 'Voz, recorridos, Subte y tren',
  about: {
    title: 'Acerca de',
    version: 'Versión {{version}}',
    mapData: 'Datos del mapa',
    credits: 'Créditos',
    osm: '© Colaboradores de OpenStreetMap',
    osmLicense: 'Licencia Abierta de Bases de Datos',
    sources: 'Fuentes de este mapa',
    articles: 'Guía y wiki',
    articlesDescription:
      'Los artículos fueron escritos por un modelo de lenguaje. Confirmá los datos importantes en el lugar.',
    privacy: 'Privacidad',
    privacyDescription:
      'No hay cuentas. Baqueano no envía tus marcadores ni tus recorridos a nadie.',
    fonts: 'Tipografías',
    fontsDescription: 'Poppins y Noto Sans, SIL Open Font License 1.1',
    icons: 'Íconos',
    iconsDescription: 'Material Icons (Apache 2.0) y Maki (CC0)',
    rendering: 'Dibujo del mapa',
    renderingDescription: 'MapLibre y Protomaps basemaps (BSD)',
  },
};
