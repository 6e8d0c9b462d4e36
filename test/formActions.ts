import { screen } from '@testing-library/react-native';
import type { ExtractionResult } from '../contract';
import type { WallTime } from '../src/domain/wallTime';
import { buildExtractionResult } from './buildExtractionResult';
import type { FakeServices } from './createFakeServices';
import { pressButton, pressByRole, typeText } from './userActions';

/** Starts from Upcoming, which has an Add button unless it is empty. */
export function openImport(): Promise<void> {
  const isEmpty = screen.queryByText('No upcoming interviews') !== null;
  return pressButton(isEmpty ? 'Paste invitation' : 'Add');
}

export async function openEmptyForm(): Promise<void> {
  await openImport();
  await pressButton('Enter manually');
}

/** Starts from Import. The fake server replies with `result`. */
export async function submitInvitation(services: FakeServices, result: Partial<ExtractionResult>) {
  services.extractionClient.result = buildExtractionResult(result);
  await typeText('Invitation text', 'Invitation');
  await pressButton('Extract');
}

/** Starts from Upcoming. The fake server replies with `result`. */
export async function importInvitation(services: FakeServices, result: Partial<ExtractionResult>) {
  await openImport();
  await submitInvitation(services, result);
}

export async function pickStart(wallTime: WallTime): Promise<void> {
  await pressButton('Starts');
  await typeText('Wall time', wallTime);
  await pressButton('Done');
}

export async function pickTimeZone(city: string): Promise<void> {
  await pressButton('Time zone');
  await typeText('City, country or abbreviation', city);
  await pressByRole('radio', city);
}
