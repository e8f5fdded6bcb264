import type { Topic } from '../topics';

/**
 * `specific` words are rare outside network diagnostics. `general` words occur in any subject, so
 * they are weaker evidence. Entries match by stem, and `_` joins the words of a phrase.
 */
export const TOPIC_WORDS: Record<Topic, { specific: string; general: string }> = {
  dependents: {
    specific: `unplug single_point point_of_failure redundancy bottleneck route_through_it`,
    general: `depend dependent rely reliant children child hang_off what_if happen_if
      happen_when safely_turn safely_switch remove take_out take_away get_rid affect knock_on carry serve relay load
      important essential busiest backup come_out without`,
  },
  battery: {
    specific: `battery batt coin_cell out_of_juice`,
    general: `charge recharge juice empty flat drain running_low run_out power_left low_on_power
      power_level`,
  },
  changes: {
    specific: `since_the_last_scan since_last_scan previous_scan back_online since_last_time`,
    general: `change new newly different difference happen recover added removed joined
      got_worse get_worse gotten_worse got_better get_better gotten_better improved
      worsen deteriorate degrade since than_before than_last than_yesterday appeared gone_up
      go_up earlier before last_time compared_to catch_me_up did_i_miss grade_dropped score_dropped better_now any_better fixed_now fix_work that_help it_help trend`,
  },
  stability: {
    specific: `flaky flakey flap dropout drop_out drop_off disconnect reconnect reboot uptime
      intermittent in_and_out unstable stability cut_out comes_and_goes coming_and_going`,
    general: `drop restart reset crash stable reliable unreliable reliability erratic randomly
      sometimes temperamental inconsistent on_and_off fall_off hit_and_miss hit_or_miss steady
      how_often`,
  },
  offline: {
    specific: `offline off_line online unreachable reachable reachability unresponsive no_response
      not_responding stopped_responding unavailable last_seen not_seen outage`,
    general: `dead die died dying down missing gone vanish disappear lost alive respond answering
      reach not_working not_work stopped_working stopped quit silent quiet gone_dark went_dark cut_off awol
      not_connected come_back came_back back_up available seen heard_from up_and_running unplugged`,
  },
  strongest_signal: {
    specific: `best_signal best_connection best_link best_reception best_connected strongest_signal
      strongest_link strongest_connection`,
    general: `strongest fastest`,
  },
  signal: {
    specific: `signal rssi lqi dbm weak_link weakest_link link_quality interference interfere interfering
      frame_error error_rate packet_loss dead_spot dead_zone weak_spot black_spot blind_spot
      connection connectivity laggy repeater put_a_new add_a_new place_a_new`,
    general: `weak weaker weakest slow slower slowest slowly lag sluggish delay latency late faint
      poor poorest patchy spotty shaky marginal link distance reception range strength strong
      stronger where_should where_to_put airtime ghz borderline too_far secs seconds_to hanging_on takes_forever takes_ages ages so_long react responsive struggle retry loss lose
      losing packet frame message noise noisy congested congestion crowded jam radio neighbour
      neighbor hear bars extender booster fast faster speed_up`,
  },
  fabrics: {
    specific: `fabric ecosystem pairing_slot multi_admin`,
    general: `pair paired slot commission controller platform shared_with which_apps what_apps access alexa smartthings
      google_home apple_home homekit`,
  },
  certification: {
    specific: `certified uncertified certification`,
    general: `certificate genuine official approved fake counterfeit legit knockoff knock_off
      compliant revoked`,
  },
  route: {
    specific: `hop topology`,
    general: `route path parent upstream through via connect attached talk_to far farther farthest
      further furthest distant remotest depth deep deepest closest nearest chain`,
  },
  networks: {
    specific: `partition thread_networks pan_id network_name`,
    general: `channel split separate fragmented island isolated divided one_piece networks
      same_network one_network one_thread_network which_network network_called`,
  },
  matching: {
    specific: `unmatched unidentified leftover_pairing`,
    general: `duplicate dupe twice double match merge ghost unknown mystery unnamed unrecognised
      unrecognized recognise recognize identify`,
  },
  product: {
    specific: `firmware`,
    general: `model maker manufacturer vendor brand who_makes who_made made_by version software
      role transport protocol`,
  },
  rooms: {
    specific: ``,
    general: `which_room what_room rooms which_area what_area which_part what_part by_room`,
  },
  lowest_score: {
    specific: `lowest_score worst_score lowest_grade worst_grade low_score bad_grade`,
    general: `worst worse lowest bottom least less_than an_f a_d drag pull bringing_down below under underperform
      offender`,
  },
  highest_score: {
    specific: `highest_score best_score top_score best_grade perfect_score full_marks top_marks`,
    general: `best highest healthiest most_reliable most_stable`,
  },
  problems: {
    specific: `need_attention acting_up playing_up misbehave troubleshoot findings next_step`,
    general: `problem problematic issue wrong worry worrying concern trouble troublemaker attention
      broken broke break fault faulty fail failure error bad badly fix repair solve resolve sort_out
      improve better boost optimise optimize urgent priority prioritise prioritize critical serious
      warning alert alarming red_flag cause culprit blame weird odd strange unusual funny fishy
      suspicious dodgy wonky iffy glitch glitchy buggy busted borked kaput amiss unhealthy unhappy
      messed_up should_i_do can_i_do do_i_do need_to_do to_do should_know need_to_know look_at
      look_into aware advice advise suggest suggestion recommend recommendation tip action replace
      move diagnose diagnosis help up_with the_matter eye_on tackle not_right out_of_the_ordinary abnormal bad_news the_damage weak_point terrible awful rubbish`,
  },
  scan: {
    specific: `last_scan scanned`,
    general: `scan source partial incomplete complete fresh stale up_to_date how_old cached data
      home_assistant last_check accurate`,
  },
  health: {
    specific: `home_score health_score mesh_grade sub_grade subgrade`,
    general: `score grade rating rate rank health healthy status state condition shape coverage ok
      okay alright all_right fine good well happy normal decent solid doing going_on looking
      holding_up working perform behave smoothly in_order overall overview summary summarise
      summarize sum_up enough recap headline takeaway bottom_line long_story_short in_short rundown lowdown gist verdict report result tldr big_picture situation
      good_news update_me you_find you_found`,
  },
  inventory: {
    specific: ``,
    general: `how_many count number_of total list inventory breakdown`,
  },
};
