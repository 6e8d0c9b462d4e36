import { useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import type { AccessibilityProps } from 'react-native';
import ReanimatedSwipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { CardAction } from './cardActions';
import { SwipeActionPanel } from './SwipeActionPanel';

type AccessibilityActionProps = Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

interface SwipeableCardProps {
  interviewId: string;
  /** Revealed by a swipe to the right. */
  leadingActions?: CardAction[];
  /** Revealed by a swipe to the left. */
  trailingActions: CardAction[];
  /** Receives the props that offer the same actions to a screen reader, for the card's button. */
  children(accessibilityActionProps: AccessibilityActionProps): ReactNode;
}

/** The only card that can be open: a swipe on another card closes it. */
let lastSwipedRef: RefObject<SwipeableMethods | null> | null = null;

export function SwipeableCard({
  interviewId,
  leadingActions = [],
  trailingActions,
  children,
}: SwipeableCardProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipeDirection, setSwipeDirection] = useState<SwipeDirection | null>(null);
  const allActions = [...leadingActions, ...trailingActions];

  // FlashList recycles a card for another interview, which must not inherit the open state.
  useEffect(() => {
    if (lastSwipedRef === swipeableRef) {
      swipeableRef.current?.close();
    }
  }, [interviewId]);

  function handleSwipeStart(direction: SwipeDirection) {
    if (lastSwipedRef !== swipeableRef) {
      lastSwipedRef?.current?.close();
      lastSwipedRef = swipeableRef;
    }
    setSwipeDirection(direction);
  }

  function handlePressAction(cardAction: CardAction) {
    swipeableRef.current?.close();
    cardAction.onPress();
  }

  function renderPanel(cardActions: CardAction[], revealDirection: SwipeDirection) {
    return (
      <SwipeActionPanel
        cardActions={cardActions}
        isRevealed={swipeDirection === revealDirection}
        onPressAction={handlePressAction}
      />
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => renderPanel(leadingActions, SwipeDirection.RIGHT)}
      renderRightActions={() => renderPanel(trailingActions, SwipeDirection.LEFT)}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableWillOpen={setSwipeDirection}
      onSwipeableClose={() => setSwipeDirection(null)}
    >
      {children({
        accessibilityActions: allActions.map(({ label }) => ({ name: label, label })),
        onAccessibilityAction: ({ nativeEvent }) =>
          allActions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
      })}
    </ReanimatedSwipeable>
  );
}
