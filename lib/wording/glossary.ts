import type { FindingKind } from '@/lib/model/finding';

export const GLOSSARY = {
  borderRouter: {
    term: 'Border router',
    definition:
      'A speaker, TV box or hub that joins the Thread mesh to your home network. Every message between an app and a Thread device passes through one.',
  },
  router: {
    term: 'Router',
    definition:
      'A mains-powered Thread device, such as a plug or bulb, that passes on messages for others. One router is also the leader, a job that Thread hands around on its own. A standby router steps up when needed.',
  },
  sleepyDevice: {
    term: 'Sleepy device',
    definition:
      'A battery device that keeps its radio off most of the time. It talks only to one router, its parent, and relays nothing.',
  },
  hop: {
    term: 'Hop',
    definition:
      'One radio step from a device to the next. Each hop adds a little delay and another chance to lose a message.',
  },
  fabric: {
    term: 'Fabric',
    definition:
      "One ecosystem's private Matter network, such as Apple Home's or Home Assistant's. A device can join several at once, and each takes one of its pairing slots.",
  },
  partition: {
    term: 'Partition',
    definition:
      'A group of Thread devices that can all reach each other. A healthy network is one partition. Two mean that it has split, usually across a gap in coverage, which grades F.',
  },
  rssi: {
    term: 'RSSI',
    definition:
      'How loudly one device hears another, in dBm. Closer to zero is stronger: −60 is strong, and below −85 is weak.',
  },
  lqi: {
    term: 'LQI',
    definition:
      "Thread's own rating of a link, from 0 (unusable) to 3 (good). It allows for background noise, and Thread chooses routes by it.",
  },
  frameErrors: {
    term: 'Frame errors',
    definition:
      'Radio transmissions that had to be repeated. They are common and mostly harmless. Lost messages, where every repeat failed, are what you notice.',
  },
  coverage: {
    term: 'Coverage',
    definition:
      'The share of your routers that are within 2 hops of a border router. 90% or more earns an A.',
  },
  depth: {
    term: 'Depth',
    definition:
      'The number of hops from the farthest device to a border router. Up to 3 earns an A.',
  },
  linkQuality: {
    term: 'Link quality',
    definition:
      "The middle value of all links' LQI, Thread's own rating from 0 to 3. A middle value of 3 earns an A.",
  },
  score: {
    term: 'Score',
    definition:
      "A device's score is 45% stability, 40% reachability and 15% certification. The home score is the average of all devices.",
  },
} as const;

export type GlossaryKey = keyof typeof GLOSSARY;

/** The terms that each kind of finding uses. */
export const FINDING_TERMS: Partial<Record<FindingKind, GlossaryKey[]>> = {
  border_router_down: ['borderRouter'],
  thread_unreachable: ['borderRouter'],
  split_network: ['partition', 'router'],
  router_down: ['router'],
  dropping_together: ['router'],
  interference: ['frameErrors'],
  weak_link_in_use: ['rssi', 'lqi'],
  fabric_table_full: ['fabric'],
  single_point_of_failure: ['borderRouter', 'router'],
};
