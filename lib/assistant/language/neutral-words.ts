const FUNCTION_WORDS = `
  a an the this that these those my our mine your his her their its i me we us you it they them he
  she him one ones myself itself themselves each every all any some no none both either neither
  other others another else such same own anyone anybody someone somebody everyone everybody nobody
  anywhere somewhere everywhere nowhere elsewhere what which who whom whose where when why how
  whether whatever whenever whichever is are am was were be been being do does did done has have had
  having got get gets getting gotten can could should would will shall may might must ought and or
  nor but so if then than because as while though although unless until till of in on at to from for
  with without by about into onto over off out up around near nearby next between among across
  behind beside besides above inside outside within beyond towards underneath opposite after during
  per against along apart aside away back again ago vs versus despite except including excluding
  regarding plus not never ever there here since_when two three four five six seven eight nine ten
  first second third once
`;

const ADVERBS = `
  always often still yet already just only even also too very really quite pretty rather fairly bit
  lot lots much many more most less few fewer several almost nearly barely hardly half completely
  totally fully actually basically exactly roughly approximately currently constantly continually
  repeatedly regularly frequently occasionally rarely suddenly properly correctly directly probably
  possibly maybe perhaps likely especially particularly specifically mostly mainly honestly seriously
  anymore now today tonight yesterday lately recently soon later overnight anyway anyhow apparently
  obviously definitely absolutely literally super extremely slightly somewhat somehow nowadays
  instead however additionally furthermore unfortunately fortunately hopefully therefore otherwise
  finally eventually meanwhile immediately instantly straight together altogether alone forever
  quickly briefly simply according daily nightly asap
`;

const CHAT_WORDS = `
  please pls plz thanks thank thx cheers hi hey hello yo sorry yes yeah yep nope hmm um oh ugh argh
  wow wtf hell heck damn darn bloody on_earth u r ur y im ive wanna gonna gotta gimme kinda sorta
  dunno bc cuz coz tho atm rn btw tbh idk omg lol mate dude etc wat wht wut hw
`;

const VERBS = `
  need want like wish let tell told show shown give gave given say said see saw look check find found
  know knew known think thought mean meant explain describe elaborate expand name call ask wonder
  notice understand seem appear feel felt sound keep kept stay remain go goes going went come came
  take took taken make made put use run ran work try start begin began end turn turn_on turn_off
  switch_on switch_off switched plugged press tap touch click flip push trigger fire add set sit sat
  live belong hold held cover handle act become became bother care expect mention note spot pick sort
  point stand stood leave wait refuse manage finish succeed detect discover flag matter happening
  consider ensure buy bought guess suppose believe reckon suspect hope mind bring brought lead send
  sent receive read heard install control update contact communicate confirm verify measure monitor
  earn deserve require prevent avoid reduce increase decrease raise lift focus prefer afford spend
  stick stuck pass hurt harm damage ruin spoil kill block hinder catch caught miss skip attempt cope
  fare survive suffer benefit gain rise rose fall fell fallen slip climb jump settle return arrive
  exist involve relate contain consist vary differ swap shift continue pop wake sleep listen
  talk speak reply ignore forget remember recall learn realise realize assume imply indicate clarify
  interpret decide judge assess evaluate review inspect examine analyse analyze investigate trace
  track locate highlight narrow trust annoy irritate frustrate confuse surprise fuss panic relax win
  watch_out beat tank hit knock kick mess sort_of throw drive deliver register refresh sync
  log record enter join rejoin restore revive tweak adjust relocate reposition position arrange
  address attend tend contribute complain agree disagree apply provide offer share spread stretch
  extend walk dig hide hang freeze stall bounce choke suck fed_up remind repeat search sum
`;

const ADJECTIVES = `
  whole entire last latest previous current recent right left front main top middle upper quick brief
  short long simple plain english big small little large huge tiny major minor high higher low lower
  longer shorter bigger biggest largest safest simpler simplest smaller full empty spare extra old older close closer easy easier hard sure
  true real able possible worth safe smart powered mains specific particular single maximum minimum
  max min sudden curious afraid usual actual certain general annoying crazy nuts mad insane stupid
  dumb useless hopeless silly lazy grumpy moody sad tired sick obvious notable noteworthy significant
  relevant useful helpful sensible reasonable acceptable adequate sufficient optimal ideal perfect
  great excellent nice clean clear busy idle active inactive present absent visible hidden ready
  frozen asleep awake grey gray red orange amber yellow green risky dangerous harmless scary severe
  temporary permanent constant frequent rare common similar equal average based exact individual
  unexpected necessary outstanding pending remaining technical honest proper robust resilient fragile
  vulnerable lousy crappy horrible dreadful nasty tricky sketchy janky
`;

const NOUNS = `
  moment time day week month hour minute mins morning afternoon evening night noon midnight
  monday tuesday wednesday thursday friday saturday sunday january february march april june july
  august september october november december answer question detail info information reading level
  value figure number percent percentage kind type part side way best_way reason case sign chance
  rest deal words terms power quality location couple wall floor room corner app plenty item entry
  command request notification activity amount mum mom dad wife husband partner son daughter kids
  family people following nutshell bunch handful batch group portion fraction majority pattern
  behaviour behavior effect impact consequence option choice plan approach step task job effort luck
  pain headache hassle nightmare disaster chaos drama grief nuisance symptom evidence proof clue fact
  stats statistics metrics diagnostics insight opinion view picture mark letter gap hole limit edge
  margin direction placement layout structure traffic risk danger progress outcome conclusion
  solution remedy root glance line sentence explanation analysis checklist threshold term unit member
`;

/** Words that are no evidence for or against a question being about the scan. */
export const NEUTRAL_WORDS = [FUNCTION_WORDS, ADVERBS, CHAT_WORDS, VERBS, ADJECTIVES, NOUNS].join(
  '',
);
