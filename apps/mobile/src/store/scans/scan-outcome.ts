import type { Scan } from '../../domain/scan/scan';
import type { ApiFailure } from '../../services/api/api-client';

export type ScanOutcome = 'analysed' | 'nothing_recognised' | ApiFailure;

/** What each outcome leaves on the scan. Scan and Home both show `errorMessage`. */
export const SCAN_STATE_BY_OUTCOME: Record<ScanOutcome, Pick<Scan, 'status' | 'errorMessage'>> = {
  analysed: { status: 'analysed', errorMessage: null },
  cancelled: { status: 'pending', errorMessage: null },
  offline: { status: 'pending', errorMessage: 'Scanning needs a connection' },
  nothing_recognised: {
    status: 'failed',
    errorMessage: 'Nothing recognised — try closer, better light',
  },
  timeout: { status: 'failed', errorMessage: 'That took too long — please try again' },
  malformed: { status: 'failed', errorMessage: 'The results got muddled — please try again' },
  refused: { status: 'failed', errorMessage: "These photos couldn't be read — try new ones" },
  rate_limited: {
    status: 'failed',
    errorMessage: "That's a lot of scans — try again in a minute",
  },
  busy: { status: 'failed', errorMessage: 'The scanner is busy — try again in a moment' },
  unavailable: { status: 'failed', errorMessage: "The scanner isn't available — try again later" },
};
