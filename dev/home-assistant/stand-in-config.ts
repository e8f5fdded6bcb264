/** The stand-in's only valid token. */
export const TEST_TOKEN = 'hopsight-dev-token';

export const STAND_IN_PORT = 8124;

/** The preview posts `{ scenario, mode }` here to keep the stand-in in step with its own home. */
export const CONTROL_PATH = '/dev/control';

export const SERVER_MODES = [
  'admin',
  'non_admin',
  'unauthorized',
  'hang',
  'banned',
  'login_page',
  'redirect',
  'websocket_blocked',
  'socket_drops',
  'matter_not_loaded',
  'no_topology_command',
  'no_recorder',
  'slow_download',
  'download_drops',
  'oversized_download',
] as const;
export type ServerMode = (typeof SERVER_MODES)[number];
