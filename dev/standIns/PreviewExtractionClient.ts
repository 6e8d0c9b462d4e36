import type { ExtractionRequest } from '../../contract';
import type { ExtractionClient } from '../../src/api/ExtractionClient';
import { createHttpExtractionClient } from '../../src/api/httpExtractionClient';
import { FakeExtractionClient, SCENARIOS, type ScenarioName } from '../FakeExtractionClient';

/** Calls the real server through Vite's proxy, unless the panel selects a scenario. */
export class PreviewExtractionClient implements ExtractionClient {
  source: ScenarioName | 'server' = 'server';

  private httpClient = createHttpExtractionClient(location.origin);
  private fakeClient = new FakeExtractionClient();

  extractInvitation(request: ExtractionRequest, signal: AbortSignal) {
    if (this.source === 'server') {
      return this.httpClient.extractInvitation(request, signal);
    }
    this.fakeClient.scenario = SCENARIOS[this.source];
    return this.fakeClient.extractInvitation(request);
  }
}
