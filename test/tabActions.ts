import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates } from './userActions';

export function getCard(company: string) {
  return screen.getByRole('button', { name: company });
}

/** The visible texts that match `pattern`, in the order of the element tree. */
export function listTexts(pattern: RegExp): string[] {
  return screen.queryAllByText(pattern).map(element => element.props.children);
}

/** Chooses an entry of the screen reader's actions menu on a card. */
export async function runCardAction(company: string, actionName: string): Promise<void> {
  fireEvent(getCard(company), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}
