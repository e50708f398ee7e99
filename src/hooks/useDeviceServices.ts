import { createContext, useContext } from 'react';
import type { DeviceServices } from '../services/device/device-services';

const DeviceServicesContext = createContext<DeviceServices | null>(null);

export const DeviceServicesProvider = DeviceServicesContext.Provider;

export function useDeviceServices(): DeviceServices {
  const deviceServices = useContext(DeviceServicesContext);
  if (deviceServices === null) {
    throw new Error(
      'useDeviceServices requires a DeviceServicesProvider ancestor',
    );
  }
  return deviceServices;
}
