const BRISK_SPEED_MPS = 4;
const BRISK_MET = 3;
const EASY_MET = 2.5;

interface Effort {
  movingSec: number;
  avgSpeedMps: number;
  riderWeightKg: number;
}

export function calculateKcal({ movingSec, avgSpeedMps, riderWeightKg }: Effort): number {
  const met = avgSpeedMps > BRISK_SPEED_MPS ? BRISK_MET : EASY_MET;
  return (met * riderWeightKg * movingSec) / 3600;
}
