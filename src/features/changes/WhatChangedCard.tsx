export function WhatChangedCard(_props: { report: unknown }): null {
  return null;
}
