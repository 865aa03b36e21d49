import { createContext, useContext } from 'react';

/** Holds `{ services, device }`, as built by the entry point. */
export const ServicesContext = createContext(null);

/** @returns {ReturnType<typeof import('../services/createServices.js').createServices>} */
export function useServices() {
  return useContext(ServicesContext).services;
}

/** @returns {import('../device/createDevice.js').Device} */
export function useDevice() {
  return useContext(ServicesContext).device;
}
