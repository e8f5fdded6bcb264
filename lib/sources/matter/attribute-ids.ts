export const CLUSTER = {
  descriptor: 29,
  basicInformation: 40,
  powerSource: 47,
  networkCommissioning: 49,
  generalDiagnostics: 51,
  threadDiagnostics: 53,
  wifiDiagnostics: 54,
  bridgedBasicInformation: 57,
  operationalCredentials: 62,
} as const;

/** Attribute ids that Basic Information and Bridged Device Basic Information share. */
export const BASIC_ATTRIBUTE = {
  vendorName: 1,
  vendorId: 2,
  productName: 3,
  productId: 4,
  nodeLabel: 5,
  softwareVersionString: 10,
  serialNumber: 15,
  reachable: 17,
  uniqueId: 18,
} as const;

export const DESCRIPTOR_ATTRIBUTE = { deviceTypeList: 0, partsList: 3 } as const;
export const POWER_ATTRIBUTE = { halfPercentRemaining: 12, chargeLevel: 14 } as const;

/** Root-endpoint attributes, as `endpoint/cluster/attribute`. */
export const PATH = {
  partsList: '0/29/3',
  vendorId: '0/40/2',
  commissionedNetworks: '0/49/1',
  commissioningFeatureMap: '0/49/65532',
  networkInterfaces: '0/51/0',
  rebootCount: '0/51/1',
  bootReason: '0/51/4',
  channel: '0/53/0',
  routingRole: '0/53/1',
  networkName: '0/53/2',
  extPanId: '0/53/4',
  neighborTable: '0/53/7',
  routeTable: '0/53/8',
  partitionId: '0/53/9',
  leaderRouterId: '0/53/13',
  detachedRoleCount: '0/53/14',
  parentChangeCount: '0/53/21',
  txTotalCount: '0/53/22',
  txErrCcaCount: '0/53/36',
  txErrBusyChannelCount: '0/53/38',
  extAddress: '0/53/63',
  rloc16: '0/53/64',
  wifiRssi: '0/54/4',
  fabrics: '0/62/1',
  supportedFabrics: '0/62/2',
  commissionedFabrics: '0/62/3',
  currentFabricIndex: '0/62/5',
} as const;

// Struct field tags. Each name is the key that dumps used before Home Assistant 2023.12.

export const DEVICE_TYPE_FIELD = { deviceType: 0 } as const;

export const NETWORK_FIELD = { networkID: 0, connected: 1 } as const;

export const INTERFACE_FIELD = {
  isOperational: 1,
  hardwareAddress: 4,
  IPv6Addresses: 6,
  type: 7,
} as const;

export const NEIGHBOR_FIELD = {
  extAddress: 0,
  age: 1,
  rloc16: 2,
  lqi: 5,
  averageRssi: 6,
  lastRssi: 7,
  frameErrorRate: 8,
  messageErrorRate: 9,
  rxOnWhenIdle: 10,
  fullThreadDevice: 11,
  isChild: 13,
} as const;

export const ROUTE_FIELD = {
  extAddress: 0,
  rloc16: 1,
  nextHop: 3,
  LQIOut: 6,
  age: 7,
  linkEstablished: 9,
} as const;

export const FABRIC_FIELD = {
  rootPublicKey: 1,
  vendorID: 2,
  fabricID: 3,
  nodeID: 4,
  label: 5,
  fabricIndex: 254,
} as const;
