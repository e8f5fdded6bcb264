import type { CertificationList } from '@/lib/model/certification';

/** The list is imported on first use, so launch does not evaluate it. */
export async function loadCertifications(): Promise<CertificationList> {
  return (await import('@/assets/certifications.json')).default;
}
