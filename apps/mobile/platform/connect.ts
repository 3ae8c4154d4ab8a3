import type { Services } from '../src/services/services';
import type { Device } from './device';

/** Points a device at the server at `address`. */
export function connect(device: Device, address: string): Services {
  const serverUrl = address.replace(/\/+$/, '');
  return { ...device, serverUrl } as Device & Services;
}
