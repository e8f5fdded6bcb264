import type { DeviceCategory } from '@/lib/model/record';

// In a list of synonyms, the first entry is the key of all of them.

export const KIND_SYNONYMS = [
  'light lamp bulb lightbulb light_bulb light_strip lightstrip strip spotlight downlight dimmer led',
  'plug socket outlet',
  'switch button remote light_switch',
  'sensor detector thermometer temperature_sensor temp_sensor humidity_sensor leak_sensor',
  'contact_sensor door_sensor window_sensor',
  'motion_sensor motion_detector presence_sensor occupancy_sensor movement_sensor pir',
  'lock door_lock deadbolt',
  'blind shade curtain shutter',
  'thermostat radiator radiator_valve valve trv heater',
  'fan air_purifier purifier',
  'appliance',
  'bridge',
  'camera cam',
  'doorbell',
  'smoke_alarm smoke_detector',
  'router',
  'leader is_leading in_charge',
  'border_router hub gateway speaker homepod apple_tv',
  'end_device sleepy_device sleepy_end_device battery_device battery_powered',
];

/** The keys of `KIND_SYNONYMS` that each category belongs to. */
export const KINDS_BY_CATEGORY: Record<DeviceCategory, string[]> = {
  light: ['light'],
  plug: ['plug'],
  switch: ['switch'],
  contact_sensor: ['sensor', 'contact_sensor'],
  motion_sensor: ['sensor', 'motion_sensor'],
  sensor: ['sensor'],
  lock: ['lock'],
  cover: ['blind'],
  thermostat: ['thermostat'],
  fan: ['fan'],
  appliance: ['appliance'],
  bridge: ['bridge'],
  hub: ['border_router'],
};

/** Each key is a `Transport`. */
export const TRANSPORT_SYNONYMS = ['thread', 'wifi wlan', 'ethernet wired'];

export const ROOM_SYNONYMS = [
  'living_room livingroom lounge sitting_room front_room family_room',
  'hall hallway corridor entrance entryway foyer',
  'bathroom restroom washroom ensuite',
  'office study',
  'dining_room dining',
  'guest_room spare_room guest_bedroom',
  'utility utility_room laundry laundry_room',
  'nursery baby_room',
  'attic loft',
  'basement cellar',
  'garden yard backyard',
  'veranda porch patio terrace',
  'bedroom bed_room',
  'kitchen',
  'garage',
  'shed',
  'balcony',
  'upstairs',
  'downstairs',
];

/** Nouns for the network or any of its members. */
export const MESH_WORDS = `device mesh network thread_network thread_mesh mesh_network node gadget
  accessory smart_home setup system gear kit equipment hardware gizmo thingy thingamajig doohickey`;

/** Words that mean the devices only when the question offers no other subject. */
export const VAGUE_SUBJECT_WORDS = `anything everything something nothing thing stuff`;

export const HOME_WORDS = `home house apartment place`;
