// A token carries all of its user's rights, so the client can send only what is listed here.
// Nothing listed changes the home or returns a network key.

export const ALLOWED_COMMANDS = [
  'auth/current_user',
  'config_entries/get',
  'config/area_registry/list',
  'config/device_registry/list',
  'config/entity_registry/list_for_display',
  'history/history_during_period',
  'matter/network_topology',
  'thread/discover_routers',
] as const;
export type AllowedCommand = (typeof ALLOWED_COMMANDS)[number];

/** The diagnostics path is requested for the Matter entry only: other entries hold pairing keys. */
export type AllowedPath = '/api/' | '/api/states' | `/api/diagnostics/config_entry/${string}`;
