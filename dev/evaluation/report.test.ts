import { describe, expect, it } from 'vitest';
import { formatReport } from './report';

const LABELS = { foods: [{ name: 'milk' }], isNonFood: false };
const MILK = { name: 'Milk', category: 'dairy', score: 90, daysLeft: 6, reason: '' };
const FAILED_SCAN = {
  requestName: 'b.jpg',
  labels: LABELS,
  durationMs: 40_000,
  failure: 'model_timeout',
};

function createScan(durationMs: number) {
  return { requestName: 'a.jpg', labels: LABELS, durationMs, body: { items: [MILK] } };
}

describe('formatReport', () => {
  it('shows a mean with its sample count', () => {
    const report = formatReport({ scans: [createScan(1), FAILED_SCAN], recipeSets: [] });

    expect(report).toMatch(/Naming recall +50\.0% +labelled foods: 2/);
  });

  it('shows no figure for a measure without samples', () => {
    const report = formatReport({ scans: [createScan(1)], recipeSets: [] });

    expect(report).toMatch(/Box overlap +not measured/);
  });

  it('takes latency percentiles over successful requests', () => {
    const scans = Array.from({ length: 20 }, (_, index) => createScan((20 - index) * 1000));

    const report = formatReport({ scans: [...scans, FAILED_SCAN], recipeSets: [] });

    expect(report).toMatch(/Scan latency +p50 10\.0 s, p95 19\.0 s +scans: 20/);
  });

  it('lists each failed request', () => {
    expect(formatReport({ scans: [FAILED_SCAN], recipeSets: [] })).toContain(
      'b.jpg: model_timeout',
    );
  });
});
