export function WhatIfScreen(): null {
  return null;
}
