import { summarizeHeartRate } from './samples';

function buildSamples(...rates) {
  return rates.map((bpm, index) => ({ timestampMs: index * 10_000, bpm }));
}

test('lower bounds are inclusive, and time below 50% is not counted', () => {
  const { hrZoneSec } = summarizeHeartRate(buildSamples(99, 100, 119, 120, 180, 210), 60_000, 200);
  expect(hrZoneSec).toEqual([20, 10, 0, 0, 20]);
});

test('a sample counts for at most a minute', () => {
  expect(summarizeHeartRate(buildSamples(150), 600_000, 200).hrZoneSec).toEqual([0, 0, 60, 0, 0]);
});

test('without a max heart rate there is an average and no zones', () => {
  const summary = summarizeHeartRate(buildSamples(140, 0, 150), 30_000, null);
  expect(summary).toEqual({ avgHr: 145, hrZoneSec: null });
});
