import type { AddressProblem, TokenProblem } from '@/lib/sources/home-assistant/credentials';
import type { ReadStep } from '@/lib/sources/home-assistant/step-runner';

import { describeSourceIssue } from './sources';

export const ADDRESS_PROBLEM_TEXTS: Record<AddressProblem, string> = {
  empty: 'Enter the address that you open Home Assistant at.',
  inner_space: 'The address has a space in the middle. Remove it, or put a colon before the port.',
  malformed: 'This is not a web address. It should look like homeassistant.local:8123.',
  unsupported_scheme: 'The address must start with http:// or https://.',
  has_login: 'Leave the user name and password out of the address.',
  insecure_public_host: describeSourceIssue({ code: 'insecure_public_host' }),
};

export const TOKEN_PROBLEM_TEXTS: Record<TokenProblem, string> = {
  empty: 'Enter a long-lived access token.',
  malformed: 'The token has characters that no token has. Copy it again.',
};

export const READ_STEP_LABELS: Record<ReadStep, string> = {
  token: 'Address and token',
  websocket: 'Live connection',
  admin: 'Admin rights',
  registry: 'Names and rooms',
  states: 'Availability',
  matter: 'Matter integration',
  diagnostics: 'Links and signal',
  routers: 'Border routers',
};
