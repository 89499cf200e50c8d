/** The loopback port on which `npm run ios:dev` starts the local NPS server. */
export const SIMULATOR_NPS_PORT = 8090;
