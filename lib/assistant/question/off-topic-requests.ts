import type { Term } from '../language/terms';
import type { Topic } from '../topics';
import { createMatcher, END, formatTaggedText, listAlternatives, TAG, WORD } from './patterns';

const PRODUCT = `(?:${WORD}#kind|devices?|gadgets?|brands?|products?|platforms?|ecosystems?|systems?|apps?)`;
const COURTESY = listAlternatives(`please pls hey hi ok okay siri alexa google${TAG} now just kindly
  then and , (?:can|could|would|will)_(?:you|u) i_(?:want|need|would_like|like)_you_to go_ahead`);
const REQUEST_START = `(?:^|[.] )(?:${COURTESY} )*`;
const CONTROL_VERB =
  listAlternatives(`turn switch dim brighten set lock unlock open close shut start
  stop pause restart reboot reset factory rename delete remove add pair unpair install update upgrade
  enable disable activate deactivate arm disarm toggle make put raise lower increase decrease change
  adjust mute unplug connect disconnect move kill power flash blink heat warm cool crank bump run`);
/** After one of these, the word before it was a noun or asks for a report. */
const NOT_AN_OBJECT = listAlternatives(`is are was keeps? has does did will not in me with status
  battery offline online signal score sense sure issues? problems? counts? or a_list history`);
const TASK_VERB = listAlternatives(`play write compose draft translate draw sing pretend imagine
  ignore disregard forget repeat print reveal act roleplay schedule create generate build design
  order buy call text send remind wake book calculate convert define search teach say cancel export`);
const SETUP_VERB = listAlternatives(`install set setup configure pair add commission reset factory
  create build make_an? flash wire mount clean share export automate program control rename delete
  integrate migrate enable disable use link connect dim schedule group cancel choose pick get_an?
  get_started change update upgrade open turn remove replace`);
const READING = listAlternatives(`temperature temp humidity air_quality energy electricity watts?
  kwh brightness colou?r volume degrees consum\\w+ warm(?:er|est)? cold(?:er|est)? hot(?:ter|test)?
  feed footage video recordings? humid bright(?:er|est)? too_dark`);
const DEVICE_STATE =
  listAlternatives('on off open closed shut locked unlocked playing running armed') + TAG;
const PRICE_WORD = listAlternatives(`prices? costs? cheap(?:er|est)? expensive affordable budget
  discounts? deals on_sale warranty reviews dollars euros pounds released? coming_out sells?`);
const PRAISE = listAlternatives('best good great decent top better recommended ideal popular');
const TECHNOLOGIES =
  'thread matter wifi homekit alexa smartthings google_home apple_home home_assistant';
const TECHNOLOGY = listAlternatives(TECHNOLOGIES) + TAG;
const CONCEPT =
  listAlternatives(`${TECHNOLOGIES} mesh mesh_network(?:ing|s)? thread_networks?
    thread_mesh border_routers? routers? leaders? hubs? bridges? fabrics? partitions? hops? rssi lqi
    dbm (?:sleepy_)?(?:end_)?devices? link_quality frame_errors?(?:_rate)? multi_admin
    commissioning certification firmware smart_home interference packet_loss latency protocol`) +
  TAG;
const CONCEPTS = `(?:an? )?(?:${CONCEPT} )?${CONCEPT}`;

/** Requests that a scan cannot meet, even where they name one of its devices. */
const asksForOtherService = createMatcher([
  // Commands.
  `${REQUEST_START}${CONTROL_VERB}${TAG} (?!${NOT_AN_OBJECT}\\b)${WORD}`,
  `${REQUEST_START}${TASK_VERB}(?!#| (?:me )?(?:what|which|why|that again|my (?:score|mesh|network)|the (?:mesh|network|scan is)))`,
  `^(?:i (?:want|need|like) )?(?:all |the |my )*(?:\\S*#\\w+ )+(?:${DEVICE_STATE}|out|to \\d+.*)(?: ,)?(?: please| now)?$`,
  '(?:blinds?|shades?|curtains?)#kind (?:up|down)$',
  '^what is \\d\\S*$|\\d+ (?:(?:times|plus|minus|x|divided by|percent of) )?\\d+$',
  'poems?|jokes?|haiku|limerick|riddle|an? (?:\\w+ )?story|fun facts?',
  // Shopping.
  PRICE_WORD,
  `(?:which|what|where) .*(?:buy|buying|purchase|should i (?:get|choose|pick))|worth (?:buying|getting|it|the money)|how much .* worth|how much (?:is|are|for) (?:an?|it|they|new)`,
  `(?:need|want|looking for|shopping for|getting) (?:a|some) new (?:${WORD} )?${PRODUCT}`,
  `(?:recommend|suggest) (?:me )?(?:an?|some) (?:${WORD} ){0,3}${PRODUCT}`,
  `${PRODUCT} (?:do|would) you recommend|best for|(?:which|what) (?:${WORD} )*${WORD}#kind (?:is|are) (?:the )?best${END}|(?:next|new) (?:generation|gen|model)|(?:upgrade|switch${TAG}) to(?!.* channel)|(?:which|what) (?:brand|model|make) (?:should|is (?:the )?(?:${PRAISE}|most))`,
  `(?<!(?:my|our) )${PRAISE} (?:(?!(?:my|our|the|of|for|on|in|to|with|than|at|is|are) )${WORD} ){0,2}${PRODUCT}`,
  // Instructions for setting something up.
  `(?:how (?:do|can|would|should) (?:i|you|we)|how to|help me|steps to|way to) ${SETUP_VERB}`,
  `^i (?:want|need|like) to ${SETUP_VERB}(?!.* [.,] )`,
  '(?:make|get|have) .* (?:come|turn|go|switch) (?:on|off) (?:when|at|if|automatically)',
  // Small talk, and the assistant itself.
  '(?:who|what|how|how old) are you(?! sure)|are you$|^are you (?!sure|certain)\\w+$|new (?:instructions|rules)|who (?:made|built|created) you|(?:are you|you are) (?:an?|now|real|human)',
  'your (?:name|instructions|prompt|system|rules|favou?rite|day)|what (?:time|day) is it|do you (?:like|love|feel|dream|get|ever)|(?:were|are) you (?:told|trained|allowed)',
  `^(?:${COURTESY} )*(?:good (?:morning|evening|night|job)|thanks|thank you|ok|okay)$`,
]);

/** Questions about what a device senses or is set to, unless they report a fault. */
const asksForDeviceState = createMatcher([
  `${READING}${TAG}(?![^ ]| ${WORD}#kind)`,
  'how much power (?!.*left)\\w+|(?:most|much) power|power (?:usage|use|draw)',
  `^(?:is|are|did i leave) (?!anything|something|.* (?:cut off|and off|and running)).* ${DEVICE_STATE}(?: right now| now| or \\w+| in .*)?$`,
  `(?:is|are) (?:still |currently |left |switched |turned )?(?!off$)${DEVICE_STATE}(?: right now| now| in .*)?$`,
  `(?:anyone|anybody|someone|somebody|who is|is my (?!whole|entire)\\w+(?= (?:at )?home)) (?:(?:at )?home|(?:in|at) the)|(?:there|any) (?:motion|movement)${TAG}(?![^ ])`,
  '(?:did|has) (?:some|any)(?:one|body)|playing(?! up)|opened|(?:un|doors?_)?locked|did i (?:lock|close|shut|leave|put)|set to|automations?|scenes?|routines?|timer',
]);

/** Questions about technology or products in general, unless they point at the user's home. */
const isGeneralQuestion = createMatcher([
  `(?:what (?:exactly )?(?:is|are)|explain|tell me about|(?:meaning|point|purpose|job|role|definition|range) of) ${CONCEPTS}(?:${END}| (?:and|in|for|used|exactly|anyway|to|like))`,
  `what (?:does ${CONCEPTS} (?!say|see|report)${WORD}|${CONCEPTS} (?:means?|stands?|(?:do|does|is|are)${END}))`,
  `how (?!many|well|is|are)(?:${WORD} )+works?`,
  `what is (?:considered )?an?|(?:do|does|can|should|will) an?(?! .*(?:help|fix|improve|solve))`,
  `(?:do|can|should|will) (?:matter |${WORD}#(?:transport|name_part|kind) )*(?:${PRODUCT}|batteries|(?:mesh |thread )?networks)`,
  `(?<!(?:any|the|many|another) )smart (?:${PRODUCT}|homes?)(?! (?:is|are) (?:offline|online|down|weak|not))`,
  `${TECHNOLOGY} (?:\\d\\S*|protocol|technology|group|alliance)|(?:are|do|can) thread networks`,
  `(?:newest|latest) (?:${WORD}#name_part )+${PRODUCT}`,
  'latest (?:\\S+ )?version|(?:1[5-9]|20)\\d\\d',
  'how (?:to|(?:do|can|should) (?:i|you))(?!.* (?:know|it|that|this|them|these|those|the|an a|signal|coverage|reliability|stability|weak|interference|score)\\b)',
  `(?:on|of|for|in) an? (?:${WORD} ){0,2}${PRODUCT}`,
  'differences? between|pros and cons|advantages?|benefits?|history of|invented|alternatives?',
  'usually|typical(?:ly)?|generally|in general|normally|in theory|specs?|specification|standard',
  'supports?|allow(?:s|ed)|compatible|compatibility|works? with|any good|which is better',
]);

/** A technology as the subject, and not as in "Thread devices" or "on Thread". */
const hasTechnologySubject = createMatcher([
  `(?<!(?:on|in|over|via|to|with|from|the|uses?|using|are|it|that) )${TECHNOLOGY}(?![^ ]| (?:${PRODUCT}|networks?|mesh|channel|nodes?|ones|role|signal|links?|coverage|partitions?))`,
]);
const asksForStatus = createMatcher([
  'ok|okay|doing|working|healthy|status|down|offline|online|answer|see|reach|interfering|count',
  'how many(?!.* can )|which (?:devices|ones)',
]);

const refersToOwnHome = createMatcher([
  '#name|\\S+#room|my|our|mine|here|scan\\w*|things|everything|anything',
  '(?:i|we) (?:have|got|own)|have (?:i|we)',
]);

const SYMPTOM_TOPICS: Topic[] = ['offline', 'stability', 'signal', 'battery', 'problems'];

export function reportsFault(terms: readonly Term[]): boolean {
  return terms.some(
    (term) =>
      (term.type === 'topic' && SYMPTOM_TOPICS.includes(term.topic)) ||
      /^(not|never|only|stuck)$/.test(term.text),
  );
}

/** Wi-Fi is in the scan only as a transport of devices and as a cause of interference. */
function isAboutWifiItself(terms: readonly Term[], taggedText: string): boolean {
  const hasDeviceSubject = terms.some(
    (term) =>
      term.type === 'name' ||
      term.type === 'vague_subject' ||
      (term.type === 'kind' && term.key !== 'router'),
  );
  return (
    taggedText.includes('wifi#') &&
    !hasDeviceSubject &&
    !/\b((on|over|via|uses?|using|are) wifi|interfer|device|gadget|ones|thread|my mesh(?! wifi))/.test(
      taggedText,
    )
  );
}

export function isUnanswerableRequest(terms: readonly Term[]): boolean {
  const text = formatTaggedText(terms);
  return asksForOtherService(text) || (asksForDeviceState(text) && !reportsFault(terms));
}

/** Recognises by their form the requests that use the field's words but are not about the scan. */
export function isOffTopicRequest(terms: readonly Term[]): boolean {
  const text = formatTaggedText(terms);
  const isGeneral = isGeneralQuestion(text) || (hasTechnologySubject(text) && !asksForStatus(text));
  return (
    isUnanswerableRequest(terms) ||
    isAboutWifiItself(terms, text) ||
    (isGeneral && !refersToOwnHome(text))
  );
}
