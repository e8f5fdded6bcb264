import type { FabricSlots } from '@/lib/model/device';

export function isFabricTableFull(slots: FabricSlots | null): boolean {
  if (!slots?.usedCount || !slots.supportedCount) return false;
  return slots.usedCount >= slots.supportedCount;
}
