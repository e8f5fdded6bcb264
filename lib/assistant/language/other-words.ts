/** Words that are no evidence for or against a question being about the scan. */
export const NEUTRAL_WORDS = `
  a an the this that these those my our mine your his her their its i me we us you u it they them
  he she one ones myself itself themselves each every all any some no none both either neither
  other others another else such same own anyone anybody someone somebody anywhere somewhere
  everywhere what which who whom whose where when why how whether whatever whenever is are am was
  were be been being r do does did done has have had having got get gets getting gotten can could
  should would will shall may might must need want like wish let and or but so if then than because
  as while though although unless until of in on at to from for with without by about into onto
  over off out up around near nearby next between among across behind beside above inside within
  after before during per against along apart away back again ago vs versus not never ever always
  often still yet already just only even also too very really quite pretty rather fairly bit lot
  lots much many more most less few fewer several almost nearly barely hardly half whole
  entire completely totally fully actually basically exactly roughly currently constantly
  repeatedly regularly frequently suddenly properly correctly directly probably possibly maybe
  perhaps likely especially particularly mostly mainly honestly seriously anymore now today tonight
  yesterday lately recently recent soon earlier later moment time times day week month hour
  minute second morning evening night overnight last latest previous current first right left front
  main top please pls plz thanks thank cheers hi hey hello sorry yes yeah hmm um oh ugh wtf hell
  heck damn on_earth since_when there here tell show give say said says see look check find found know
  think mean explain describe elaborate compare name named call called ask wonder notice understand
  seem appear feel sound keep kept stay remain go goes going went come came take took make made put
  use run ran work try start begin end turn turn_on turn_off switch_on switch_off switched plugged
  press tap trigger add set sit live belong hold cover handle act become bother care expect mention
  note spot pick sort point stand leave wait refuse manage finish succeed detect discover flag
  matter happening answer question detail info information reading level value figure number
  percent percentage average kind type part side way reason case sign chance rest deal
  quick quickly brief briefly short long simple simply plain english words terms big biggest small
  little large major minor high higher low lower full empty free spare extra old older oldest close
  closer easy easiest hard sure true real able possible worth best_way safe smart power
  powered mains quality located location specific particular single two three four five six seven
  eight nine ten couple once wall floor room corner app however additionally
  unfortunately fortunately consider ensure according based therefore otherwise finally meanwhile
  buy maximum minimum max min wanna gonna gotta kinda sorta dunno im ive ur y bc cuz coz tho atm rn
  btw lol anyway anyhow apparently obviously definitely absolutely literally super extremely slightly
  somewhat somehow nowadays sudden instead including except excluding regarding furthermore plus
  guess suppose supposed believe reckon suspect hope curious afraid mind bring
  brought lead sent send receive read saw heard told thought knew meant felt began became
  install installed control update contact communicate confirm verify test measure monitor earn
  deserve require prevent avoid reduce increase raise focus prefer afford spend stick stuck
  plenty item entry command request notification activity usual actual certain general
  mum mom dad wife husband partner son daughter kids family people third amount
  pass hurt harm damage ruin spoil kill block hinder stand_out jump_out catch caught miss skip
  attempt cope fare survive suffer benefit gain rise rose fall fell sank slip climb
  settle return arrive exist involve relate contain consist vary differ swap shift
  carry_on continue finish end_up figure_out work_out turn_out turn_up show_up pop_up come_up
  watch wake sleep asleep awake listen talk speak reply forget remember recall learn
  realise assume imply indicate clarify interpret decide judge assess evaluate review inspect
  examine analyse analyze investigate trace track locate highlight narrow_down double_check trust
  annoy irritate frustrate confuse surprise bug_me fuss panic relax rest_easy lose_sleep
  annoying crazy nuts mad stupid useless hopeless silly lazy grumpy moody shy sad tired sick lame
  obvious notable noteworthy noticeable significant relevant useful helpful sensible reasonable
  acceptable adequate sufficient optimal ideal perfect great excellent nice clean clear busy idle
  active inactive present absent visible hidden ready set_up stuck frozen grey gray greyed red
  orange amber yellow green risky risk danger dangerous harmful harmless scary severe temporary
  permanent constant frequent rare common similar equal longer shorter bigger smaller
  nutshell bunch handful batch group share portion majority pattern behaviour behavior effect
  impact consequence option choice plan approach step task job effort luck pain headache symptom
  evidence proof clue fact stats statistics metrics diagnostics insight thought opinion view picture
  mark letter gap hole limit edge margin direction position placement layout structure traffic
  monday tuesday wednesday thursday friday saturday sunday afternoon noon midnight daily nightly
  january february march april june july august september october november december following
  till towards beyond outside underneath opposite middle upper
`;

/** Subjects that a scan knows nothing about. A word in a device's name overrides its entry here. */
export const FOREIGN_WORDS = `
  internet broadband isp modem fibre fiber vpn dns firewall password bandwidth download upload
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
  relationship girlfriend boyfriend dog cat plant flower lawn paint decorate furniture sofa carpet
  sink tap pipe plumber boiler roof mould mold damp
  subscription premium refund networking
`;

/** Real words that count as unknown. Listing them keeps them from being corrected into known ones. */
export const UNRELATED_WORDS = `
  cold warm hot heat humid humidity temp temperature bright brighten brightness dark dim open unlock
  play pause price cost cheap joke poem story write sing draw feed rename schedule automation colour
  color idea phone tire horse mouse shower tower water wash plum sore stone stove rope
  lamb grape grave grace bath body cake date dish fish hair king line lice
`;
