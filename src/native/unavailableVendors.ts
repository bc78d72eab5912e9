// The services of a build that has no billing library and no hotel vendor. docs/releasing.md
// describes how a publisher replaces them.
import type {Billing, HotelSource} from '@services';
import {CodedError} from '@utils/CodedError';

export const unavailableBilling: Billing = {
  purchase: async () => ({status: 'unavailable'}),
  restore: async () => ({status: 'unavailable'}),
  getToken: async () => ({status: 'unavailable'}),
};

export const unavailableHotelSource: HotelSource = {
  async search() {
    throw new CodedError('offers_unavailable', 'This build has no HotelSource');
  },
};
