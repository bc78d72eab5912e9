import {createImportExportService} from '@domain/ImportExport/importExportService';
import {createTrackService} from '@domain/Track/trackService';
import type {PickedFile, StorageService} from '@services';

import {createMemoryStorage} from '../../tools/common/memoryStorage';

export function createPickedFile(content: string | Uint8Array, name = 'trip.gpx'): PickedFile {
  const bytes = new Uint8Array(Buffer.from(content));
  return {name, sizeBytes: bytes.length, readBytes: async () => bytes};
}

export function createLibrary(overrides: Partial<StorageService> = {}) {
  const storage = {profile: createMemoryStorage(), history: createMemoryStorage(), ...overrides};
  const service = createImportExportService(storage);
  return {
    storage,
    service,
    trackService: createTrackService(storage.history),
    importContent: (content: string | Uint8Array, name?: string) =>
      service.importFile(createPickedFile(content, name)),
    exportText: () => [...service.exportLibrary().textChunks].join(''),
    listKeys: () => [...storage.profile.getAllKeys(), ...storage.history.getAllKeys()],
  };
}

export const importContent = (content: string | Uint8Array, name?: string) =>
  createLibrary().importContent(content, name);

export const createGpx = (body: string, encoding = 'UTF-8') =>
  `<?xml version="1.0" encoding="${encoding}"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">\n${body}\n</gpx>`;

export const createKml = (body: string) =>
  `<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2"><Document><name>Viaje</name>${body}</Document></kml>`;

export const createWaypoint = (fields = '<name>Refugio</name>') =>
  `<wpt lat="-41.2" lon="-71.5">${fields}</wpt>`;

/** 1,112 m in 10 minutes. */
export const TIMED_TRACK = `<trk><name>Subida</name><type>hiking</type><trkseg>
  <trkpt lat="-41.20" lon="-71.5"><time>2026-03-14T12:00:00Z</time></trkpt>
  <trkpt lat="-41.21" lon="-71.5"><time>2026-03-14T12:10:00Z</time></trkpt>
</trkseg></trk>`;

export const UNTIMED_ROUTE = `<rte><name>Senda</name>
  <rtept lat="-41.30" lon="-71.5"><name>Inicio</name></rtept><rtept lat="-41.31" lon="-71.5"/>
</rte>`;
