export interface Product {
  vendorName: string;
  vendorId: number;
  productName: string;
  productId: number;
  /** The word that an owner would use in the device's name. */
  noun: string;
  /** The Matter device type of endpoint 1. */
  deviceType: number;
  /** Listed in the simulated certification list. */
  certified: boolean;
}

const VENDOR_IDS = { Lumora: 0x7a01, Wattly: 0x7a02, Senseli: 0x7a03, Kestrel: 0x7a04 };

function defineProduct(
  vendor: keyof typeof VENDOR_IDS,
  productId: number,
  productName: string,
  noun: string,
  deviceType: number,
): Product {
  return {
    vendorName: vendor,
    vendorId: VENDOR_IDS[vendor],
    productName,
    productId,
    noun,
    deviceType,
    certified: vendor !== 'Kestrel',
  };
}

export const MAINS_PRODUCTS = [
  defineProduct('Lumora', 0x10, 'Glow A19', 'Lamp', 0x10d),
  defineProduct('Lumora', 0x11, 'Glow Strip', 'Light Strip', 0x10d),
  defineProduct('Wattly', 0x20, 'Energy Plug', 'Plug', 0x10a),
  defineProduct('Wattly', 0x21, 'Wall Dimmer', 'Dimmer', 0x101),
];

export const BATTERY_PRODUCTS = [
  defineProduct('Senseli', 0x30, 'Door & Window', 'Window Sensor', 0x15),
  defineProduct('Senseli', 0x31, 'Motion P2', 'Motion Sensor', 0x107),
  defineProduct('Senseli', 0x32, 'Room Climate', 'Thermometer', 0x302),
  defineProduct('Senseli', 0x33, 'Radiator Valve', 'Radiator', 0x301),
  defineProduct('Lumora', 0x12, 'Dual Button', 'Button', 0x0f),
  defineProduct('Kestrel', 0x40, 'Roller Motor', 'Blind', 0x202),
];

export const WIFI_PRODUCTS = [
  defineProduct('Wattly', 0x22, 'Wi-Fi Socket', 'Socket', 0x10a),
  defineProduct('Kestrel', 0x41, 'Breeze 300', 'Air Purifier', 0x2d),
];

export const BRIDGE_PRODUCT = defineProduct('Lumora', 0x13, 'Bridge Pro', 'Bridge', 0x0e);
export const BRIDGED_PRODUCT = defineProduct('Lumora', 0x14, 'Spot GU10', 'Spotlight', 0x101);

export interface BorderRouterModel {
  noun: string;
  /** The `vn` and `mn` values of its `_meshcop._udp` announcement. */
  meshcopVendor: string;
  meshcopModel: string;
  /** The service and model identifier under which it announces itself as a speaker or TV box. */
  mediaService: 'airplay' | 'googlecast';
  mediaModel: string;
}

const APPLE_MESHCOP = {
  meshcopVendor: 'Apple Inc.',
  meshcopModel: 'BorderRouter',
  mediaService: 'airplay',
} as const;

export const BORDER_ROUTER_MODELS: [BorderRouterModel, ...BorderRouterModel[]] = [
  { ...APPLE_MESHCOP, noun: 'Speaker', mediaModel: 'AudioAccessory5,1' },
  { ...APPLE_MESHCOP, noun: 'TV', mediaModel: 'AppleTV14,1' },
  {
    noun: 'Display',
    meshcopVendor: 'Google Inc.',
    meshcopModel: 'Google Nest Hub',
    mediaService: 'googlecast',
    mediaModel: 'Google Nest Hub',
  },
];

export const ROOM_NAMES = [
  'Living Room',
  'Kitchen',
  'Hall',
  'Bedroom',
  'Office',
  'Dining Room',
  'Bathroom',
  'Garage',
  'Nursery',
  'Landing',
  'Véranda',
  'Utility',
  'Guest Room',
  'Attic',
  'Workshop',
  'Pantry',
];
