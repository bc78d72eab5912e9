import {z} from 'zod';

import type {OpenPack} from '@infra/openPack';
import {getTransitFilePath} from '@infra/packManifest';
import {transitNetworkSchema} from '@infra/transit/networkSchema';
import type {TransitSource} from '@services';
import type {TransitNetwork} from '@types';
import {CodedError} from '@utils/CodedError';
import {parseJson} from '@utils/json';

export type TransitPack = Pick<OpenPack, 'manifest' | 'readTextFile'>;

function parseNetwork(cityId: string, json: unknown): TransitNetwork {
  const {data: network, error} = transitNetworkSchema.safeParse(json);
  if (network?.id !== cityId) {
    const reason = error ? z.prettifyError(error) : `its id is "${network.id}"`;
    throw new CodedError(
      'invalid_transit_data',
      `The transit data for cityId "${cityId}" is invalid: ${reason}`,
    );
  }
  return network;
}

export function hasPackNetwork({manifest}: TransitPack, cityId: string): boolean {
  return manifest.transitCities.some(city => city.id === cityId);
}

export async function readPackNetwork(pack: TransitPack, cityId: string): Promise<TransitNetwork> {
  if (!hasPackNetwork(pack, cityId)) {
    throw new CodedError('unknown_city', `cityId "${cityId}" has no transit data in the pack`);
  }
  return parseNetwork(cityId, parseJson(await pack.readTextFile(getTransitFilePath(cityId))));
}

export async function fetchNetwork(source: TransitSource, cityId: string): Promise<TransitNetwork> {
  const json = await source.fetchCity(cityId).catch(cause => {
    throw new CodedError('transit_unreachable', `Fetching cityId "${cityId}" failed`, {cause});
  });
  return parseNetwork(cityId, json);
}
