/** Adds up the rises of a smoothed altitude profile that exceed the hysteresis. */
interface AscentCounter {
  addAltitudeChange(changeM: number): void;
  getAscentM(): number;
}

const HYSTERESIS_M = 2;

export function createAscentCounter(): AscentCounter {
  let altitudeM = 0;
  let lowestM = 0;
  let highestM = 0;
  let referenceM = 0;
  let ascentM = 0;

  return {
    getAscentM: () => ascentM,

    addAltitudeChange(changeM) {
      altitudeM += changeM;
      lowestM = Math.min(lowestM, altitudeM);
      highestM = Math.max(highestM, altitudeM);
      // The first altitude can lie at either edge of the noise, where it is a poor reference.
      const isLevel = highestM - lowestM <= 2 * HYSTERESIS_M;
      if (isLevel || Math.abs(altitudeM - referenceM) <= HYSTERESIS_M) return;
      ascentM += Math.max(0, altitudeM - referenceM);
      referenceM = altitudeM;
    },
  };
}
