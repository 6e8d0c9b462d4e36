import { REQUEST_TIMEOUT_MS, type ExtractionRequest, type ExtractionResult } from '../contract';
import {
  ExtractionError,
  type ExtractionClient,
  type ExtractionFailure,
} from '../src/api/ExtractionClient';
import { SAMPLE_RESULTS } from './sampleInvitations';

interface Scenario {
  delayMs: number;
  failure?: ExtractionFailure;
}

export const SCENARIOS = {
  canned: { delayMs: 0 },
  delayed: { delayMs: 5_000 },
  timeout: { delayMs: REQUEST_TIMEOUT_MS, failure: 'timeout' },
  http500: { delayMs: 0, failure: 'server_error' },
  offline: { delayMs: 0, failure: 'unreachable' },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

/** Ignores the abort signal, like a reply that is already under way when the user cancels. */
export class FakeExtractionClient implements ExtractionClient {
  scenario: Scenario = SCENARIOS.canned;
  result = SAMPLE_RESULTS.en;
  requests: ExtractionRequest[] = [];

  async extractInvitation(request: ExtractionRequest): Promise<ExtractionResult> {
    const { delayMs, failure } = this.scenario;
    this.requests.push(request);
    await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    if (failure) {
      throw new ExtractionError(failure);
    }
    return this.result;
  }
}
