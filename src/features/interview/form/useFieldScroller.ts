import { useRef } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { FieldName } from './formSchema';

export function useFieldScroller() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const rowsRef = useRef(new Map<FieldName, View | null>());

  function registerRow(name: FieldName, row: View | null) {
    rowsRef.current.set(name, row);
  }

  function scrollToField(name: FieldName) {
    const row = rowsRef.current.get(name);
    if (row && contentRef.current) {
      row.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
    }
  }

  return { scrollRef, contentRef, registerRow, scrollToField };
}
