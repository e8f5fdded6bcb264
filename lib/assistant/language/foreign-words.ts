/** Subjects that a scan knows nothing about. A word in a device's name overrides its entry here. */
export const FOREIGN_WORDS = `
  internet broadband isp modem fibre fiber vpn dns firewall password login windows_update bandwidth download upload
  streaming website browser email cellular mobile carrier 4g 5g hotspot zigbee zwave z_wave
  bluetooth lora knx mqtt yaml python javascript code script sql git docker linux excel
  ipad android tablet laptop computer pc mac macbook printer console xbox playstation
  kindle headphones airpods earbuds smartwatch netflix spotify youtube facebook instagram whatsapp
  twitter tiktok chatgpt gaming game movie film song music playlist podcast novel book news on_tv
  weather forecast rain snow sunny storm tomorrow sunset sunrise flight train bus airport
  hotel holiday vacation restaurant shop store car bike tesla engine tyre
  recipe cook bake dinner lunch breakfast food eat drink coffee pizza wine beer diet calories
  doctor medicine dizzy blood knee exercise workout mental
  football soccer basketball cricket tennis team league election president government country
  capital population planet moon universe physics math maths homework exam essay school
  money credit bank tax mortgage loan stock bitcoin crypto insurance bill rent economy
  relationship girlfriend boyfriend dog cat plant flower lawn paint decorate
  sink pipe plumber boiler roof mould mold damp
  subscription premium refund networking
`;

/** Real words that count as unknown. Listing them keeps them from being corrected into known ones. */
export const UNRELATED_WORDS = `
  cold warm hot heat humid humidity temp temperature bright brighten brightness dark dim open unlock
  play pause price cost cheap joke poem story write sing draw feed rename schedule automation colour
  color idea phone tire horse mouse shower tower water wash plum sore stone stove rope
  lamb grape grave grace bath body cake date dish fish hair king trending bored states
`;
